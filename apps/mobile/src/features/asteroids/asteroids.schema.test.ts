import fc from 'fast-check';
import { cachedApproachesSchema, parseCloseApproaches } from './asteroids.schema';

const SIGNATURE = { version: '1.5' };
const ROW = {
  des: '2027 AB',
  jd: '2461414.25',
  dist: '0.01',
  v_rel: '8.5',
  h: '22',
  diameter: null,
  fullname: '       (2027 AB)',
};

function parseRow(row) {
  return parseCloseApproaches({
    signature: SIGNATURE,
    count: 1,
    fields: Object.keys(row),
    data: [Object.values(row)],
  })[0];
}

test('a row becomes a close approach', () => {
  expect(parseRow(ROW)).toEqual({
    id: '2027 AB',
    name: '2027 AB',
    approachAt: '2027-01-08T18:00:00.000Z',
    distanceKm: expect.closeTo(1_495_979, 0),
    speedKmPerSecond: 8.5,
    diameterMeters: expect.closeTo(141, 0),
    isDiameterMeasured: false,
  });
});

test('columns are found by name', () => {
  expect(parseRow(Object.fromEntries(Object.entries(ROW).reverse()))).toEqual(parseRow(ROW));
});

test('a named asteroid loses its provisional designation', () => {
  expect(parseRow({ ...ROW, des: '99942', fullname: ' 99942 Apophis (2004 MN4)' }).name).toBe('99942 Apophis');
});

test('a measured diameter replaces the estimate', () => {
  expect(parseRow({ ...ROW, diameter: '0.34' })).toMatchObject({ diameterMeters: 340, isDiameterMeasured: true });
});

test('a null h leaves the size unknown', () => {
  expect(parseRow({ ...ROW, h: null }).diameterMeters).toBeNull();
});

test.each([0, '0'])('a response with count %j and no data is an empty week', (count) => {
  expect(parseCloseApproaches({ signature: SIGNATURE, count })).toEqual([]);
});

test.each([
  ['a count without its data', { signature: SIGNATURE, count: 3 }],
  ['an error message', { code: '400', message: 'invalid value' }],
  ['a table of other columns', { signature: SIGNATURE, count: 1, fields: ['name'], data: [['Eros']] }],
])('%s is unusable', (_, payload) => {
  expect(() => parseCloseApproaches(payload)).toThrow();
});

test('whatever one cell holds, the result can be cached and read back', () => {
  const fields = Object.keys(ROW);
  const anyCell = fc.oneof(fc.jsonValue(), fc.double().map(String));
  fc.assert(
    fc.property(fc.constantFrom(...fields), anyCell, (field, cell) => {
      const approaches = parseCloseApproaches({ fields, data: [ROW, { ...ROW, [field]: cell }].map(Object.values) });

      expect(cachedApproachesSchema.parse(JSON.parse(JSON.stringify(approaches)))).toEqual(approaches);
    }),
    { seed: 1, numRuns: 300 },
  );
});
