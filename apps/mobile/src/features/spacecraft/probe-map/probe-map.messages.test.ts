import { formatSignalTime } from './probe-map.messages';

test.each([
  [4.6, '5 sec'],
  [59.7, '1 min 0 sec'],
  [750, '12 min 30 sec'],
  [86_590, '24 hr 3 min'],
])('a signal time of %d s reads "%s"', (seconds, expectedText) => {
  expect(formatSignalTime(seconds)).toBe(expectedText);
});
