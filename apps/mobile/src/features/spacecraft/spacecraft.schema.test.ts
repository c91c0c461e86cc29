import { parseStationPosition } from './spacecraft.schema';

const RECORD = { latitude: 12.3, longitude: 45.6, altitude: 420.1 };

test('a record with only latitude, longitude and altitude parses', () => {
  expect(parseStationPosition(RECORD)).toEqual(RECORD);
});

test('latitude 0 and longitude 0 are valid', () => {
  expect(parseStationPosition({ ...RECORD, latitude: 0, longitude: 0 })).toMatchObject({ latitude: 0, longitude: 0 });
});

test('an unknown visibility does not discard the position', () => {
  expect(parseStationPosition({ ...RECORD, visibility: 'twilight' })).toEqual(RECORD);
});

test.each([
  ['an error body', { error: 'satellite not found', status: 404 }],
  ['a null latitude', { ...RECORD, latitude: null }],
  ['a longitude above 180', { ...RECORD, longitude: 282 }],
  ['a position in miles', { ...RECORD, units: 'miles' }],
])('%s is rejected', (_, payload) => {
  expect(() => parseStationPosition(payload)).toThrow();
});
