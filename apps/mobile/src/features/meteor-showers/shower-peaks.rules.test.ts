import { getActivePeriod, getUpcomingPeaks } from './shower-peaks.rules';

function toUtcDate(instant) {
  return instant.toISOString().slice(0, 10);
}

function getNextPeak(now) {
  return getUpcomingPeaks(new Date(now))[0];
}

test.each([
  ['Quadrantids', '2026-01-03'],
  ['Quadrantids', '2027-01-04'],
  ['Lyrids', '2026-04-22'],
  ['Lyrids', '2027-04-23'],
  ['Perseids', '2027-08-13'],
  ['Leonids', '2027-11-18'],
  ['Geminids', '2027-12-14'],
])('the %s peak on the IMO date %s', (name, expectedDate) => {
  const peak = getUpcomingPeaks(new Date(expectedDate.slice(0, 4))).find(({ shower }) => shower.name === name);
  expect(toUtcDate(peak.instant)).toBe(expectedDate);
});

test.each([2026, 2028, 2060])('on 31 December %i the next shower is the Quadrantids', (year) => {
  expect(getNextPeak(`${year}-12-31T20:00Z`).shower.name).toBe('Quadrantids');
});

test('a shower stays first in the hours after its peak', () => {
  expect(getNextPeak('2027-01-04T12:00Z').shower.name).toBe('Quadrantids');
});

test('a day after its peak, a shower moves to next year', () => {
  expect(toUtcDate(getUpcomingPeaks(new Date('2027-01-05T12:00Z')).at(-1).instant)).toBe('2028-01-04');
});

test('the active period of the Quadrantids spans the new year', () => {
  const { start, end } = getActivePeriod(getNextPeak('2026-12-31'));
  expect([start, end].map(toUtcDate)).toEqual(['2026-12-28', '2027-01-12']);
});
