import fc from 'fast-check';
import { parseLaunchPage } from './launches.schema';

const ROW = {
  id: 'a1',
  name: 'Falcon 9 Block 5 | Moon Cargo',
  net: '2027-02-01T03:30:00Z',
  net_precision: { id: 1 },
  status: { id: 1 },
  rocket: { configuration: { name: 'Falcon 9' } },
  mission: { name: 'Moon Cargo 1', orbit: { name: 'Lunar Orbit' } },
  pad: { location: { name: 'Cape Canaveral' } },
};

function parseRow(changes) {
  return parseLaunchPage({ next: null, results: [{ ...ROW, ...changes }] }).launches[0];
}

test('a row becomes a launch', () => {
  expect(parseRow({})).toEqual({
    id: 'a1',
    net: '2027-02-01T03:30:00Z',
    precision: 'time',
    status: 'confirmed',
    vehicleName: 'Falcon 9',
    vehicleImageAsset: 'rockets/falcon-9',
    mission: 'Moon Cargo 1',
    site: 'Cape Canaveral',
    destination: 'moon',
  });
});

test("a null mission is read from the launch's name", () => {
  expect(parseRow({ mission: null }).mission).toBe('Moon Cargo');
});

test("a null rocket is read from the launch's name", () => {
  expect(parseRow({ rocket: null }).vehicleName).toBe('Falcon 9 Block 5');
});

test('a null pad leaves the site empty', () => {
  expect(parseRow({ pad: null }).site).toBe('');
});

test.each([
  [{ id: 0 }, 'time'],
  [{ id: 7 }, 'month'],
  [{ id: 99 }, 'year'],
  [null, 'year'],
])('the precision %j reads as %s', (precision, expected) => {
  expect(parseRow({ net_precision: precision }).precision).toBe(expected);
});

test('an invalid row is dropped and the others stay', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (invalidRow) => {
      expect(parseLaunchPage({ next: null, results: [invalidRow, ROW] }).launches).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a throttle message', { detail: 'Request was throttled.' }],
  ['a page of only invalid rows', { next: null, results: [{ ...ROW, net: 'soon' }] }],
  ['a next page on another host', { next: 'https://other.example/page-2', results: [ROW] }],
])('%s is unusable', (_, payload) => {
  expect(() => parseLaunchPage(payload)).toThrow();
});
