import { parseKpForecast } from './space-weather.schema';

function createRow(hour, kp, observed = 'observed') {
  return { time_tag: `2027-01-08T${hour}:00:00`, kp, observed, noaa_scale: null };
}

test('Kp 0 is a current value', () => {
  expect(parseKpForecast([createRow('00', 2), createRow('03', 0)]).currentKp).toBe(0);
});

test.each(['estimated', 'predicted'])('a row marked %s is not the current value', (kind) => {
  expect(parseKpForecast([createRow('00', 2), createRow('03', 7, kind)]).currentKp).toBe(2);
});

test('the newest observed row is current in any row order', () => {
  expect(parseKpForecast([createRow('03', 4), createRow('00', 2)]).currentKp).toBe(4);
});

test('a time without a zone is UTC in Los Angeles', () => {
  setTimeZone('America/Los_Angeles');

  expect(parseKpForecast([createRow('03', 2)]).periods[0].startMs).toBe(Date.UTC(2027, 0, 8, 3));
});

test('a row with a null Kp is dropped, not read as 0', () => {
  expect(parseKpForecast([createRow('00', 2), createRow('03', null)]).currentKp).toBe(2);
});

test.each([
  ['an empty list', []],
  ['a list of forecasts only', [createRow('03', 2, 'predicted')]],
  ['an object', { error: 'unavailable' }],
])('%s is rejected', (_, payload) => {
  expect(() => parseKpForecast(payload)).toThrow();
});
