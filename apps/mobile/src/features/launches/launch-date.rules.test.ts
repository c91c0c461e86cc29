import { formatLaunchDate, hasCountdown } from './launch-date.rules';

test.each([
  ['time', '2027-03-01T00:30:00Z', '28 Feb 2027, 4:30 PM'],
  ['day', '2027-03-01T00:00:00Z', '1 March 2027'],
  ['month', '2027-03-01T00:00:00Z', 'March 2027'],
  ['quarter', '2027-04-01T00:00:00Z', 'April to June 2027'],
  ['half-year', '2027-12-31T00:00:00Z', 'July to December 2027'],
  ['year', '2028-01-01T00:00:00Z', '2028'],
  ['decade', '2029-12-31T00:00:00Z', 'The 2020s'],
])('in Los Angeles, the %s of %s reads "%s"', (precision, net, expected) => {
  setTimeZone('America/Los_Angeles');

  expect(formatLaunchDate({ net, precision })).toBe(expected);
});

test.each([
  ['time', 'confirmed', true],
  ['time', 'on-hold', false],
  ['time', 'launched', false],
  ['day', 'confirmed', false],
])('precision %s with status %s has a countdown: %s', (precision, status, expected) => {
  expect(hasCountdown({ precision, status })).toBe(expected);
});
