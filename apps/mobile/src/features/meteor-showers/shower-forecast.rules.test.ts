import { LONDON, SYDNEY, TROMSO } from '../../../test/support/observer-locations';
import { findBedtimeSample, getMeteorCount, getShowerForecast } from './shower-forecast.rules';
import { getUpcomingPeaks } from './shower-peaks.rules';

function getForecast(showerId, location, nowText = '2027') {
  const now = new Date(nowText);
  const peak = getUpcomingPeaks(now).find(({ shower }) => shower.id === showerId);
  return getShowerForecast(peak, now, location);
}

test.each([
  { showerId: 'perseids', location: LONDON, expected: 'good' },
  { showerId: 'perseids', location: SYDNEY, expected: 'below-horizon' },
  { showerId: 'perseids', location: TROMSO, expected: 'no-dark-sky' },
  { showerId: 'eta-aquariids', location: LONDON, expected: 'low-radiant' },
  { showerId: 'eta-aquariids', location: SYDNEY, expected: 'good' },
])('the visibility of the $showerId from $location.cityName is $expected', ({ showerId, location, expected }) => {
  expect(getForecast(showerId, location).visibility).toBe(expected);
});

test.each([
  ['perseids', '2026', 'faint'],
  ['perseids', '2027', 'moon-down'],
  ['geminids', '2027', 'bright'],
])('the moonlight at the %s of %s in London is %s', (showerId, year, expected) => {
  expect(getForecast(showerId, LONDON, year).moonlight).toBe(expected);
});

test('a full Moon more than halves the expected rate', () => {
  const [darkRate, moonlitRate] = ['2026', '2027'].map(
    (year) => getForecast('geminids', LONDON, year).bestSample.hourlyRate,
  );
  expect(moonlitRate).toBeLessThan(darkRate / 2);
});

test('a peak before dawn belongs to the night that starts the day before', () => {
  expect(getForecast('quadrantids', LONDON).nightDate).toBe('2027-01-03');
});

test('no meteors are promised while the radiant is down', () => {
  expect(getMeteorCount({ sunAltitude: -30, radiant: { altitude: -5 }, hourlyRate: 0 })).toBe(0);
});

test('on the day of a morning peak, the forecast is for the coming night', () => {
  expect(getForecast('perseids', LONDON, '2027-08-13T12:00Z').nightDate).toBe('2027-08-13');
});

test('the best time of a shower that grazes the horizon has meteors', () => {
  const saoPaulo = { cityName: 'São Paulo', latitude: -23.53, longitude: -46.62, timeZone: 'America/Sao_Paulo' };
  expect(getMeteorCount(getForecast('draconids', saoPaulo).bestSample)).toBe(1);
});

test('the Geminids can be seen from London before bedtime', () => {
  expect(findBedtimeSample(getForecast('geminids', LONDON)).hour).toBe(21);
});

test('the Leonids rise too late for bedtime', () => {
  expect(findBedtimeSample(getForecast('leonids', LONDON))).toBeUndefined();
});
