import { findOutlookKp, getForecastDays, getStormLevel, groupByDay } from './kp.rules';

const PERIODS = [
  { startMs: Date.UTC(2027, 0, 8, 3), kp: 6, isForecast: false },
  { startMs: Date.UTC(2027, 0, 8, 21), kp: 2, isForecast: true },
  { startMs: Date.UTC(2027, 0, 9, 0), kp: 4, isForecast: true },
];

test.each([
  [0, 'calm'],
  [4.33, 'unsettled'],
  [4.67, 'minor'],
  [5.67, 'moderate'],
  [6.67, 'strong'],
  [8.67, 'severe'],
  [9, 'extreme'],
])('Kp %d is %s', (kp, expectedLevel) => {
  expect(getStormLevel(kp)).toBe(expectedLevel);
});

test('periods are grouped by local date', () => {
  setTimeZone('America/Los_Angeles');

  expect(groupByDay(PERIODS)).toMatchObject([
    { date: '2027-01-07', peakKp: 6 },
    { date: '2027-01-08', peakKp: 4 },
  ]);
});

test("a day's forecast leaves out its measured periods", () => {
  expect(getForecastDays(PERIODS, new Date('2027-01-08T04:00Z')).map(({ peakKp }) => peakKp)).toEqual([2, 4]);
});

test('a period that has ended is not a forecast', () => {
  expect(getForecastDays(PERIODS, new Date('2027-01-09T04:00Z'))).toEqual([]);
});

test.each([
  ['a recent measurement', '2027-01-08T08:00Z', 6],
  ['the forecast when the measurement is old', '2027-01-09T01:00Z', 4],
  ['no Kp when the forecast has ended', '2027-01-09T04:00Z', null],
])('the aurora outlook uses %s', (_, now, expectedKp) => {
  expect(findOutlookKp(PERIODS, new Date(now))).toBe(expectedKp);
});
