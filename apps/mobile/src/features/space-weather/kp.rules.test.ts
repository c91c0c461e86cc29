import { getForecastDays, getStormLevel, groupByDay } from './kp.rules';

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
  expect(getForecastDays(PERIODS, '2027-01-08').map(({ peakKp }) => peakKp)).toEqual([2, 4]);
});

test('an old cache has no forecast days', () => {
  expect(getForecastDays(PERIODS, '2027-01-10')).toEqual([]);
});
