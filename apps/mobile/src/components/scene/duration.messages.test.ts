import { formatExactDuration } from './duration.messages';

test.each([
  [4.6, '5 sec'],
  [59.7, '1 min 0 sec'],
  [750, '12 min 30 sec'],
  [86_590, '24 hr 3 min'],
])('an exact duration of %d s reads "%s"', (seconds, expectedText) => {
  expect(formatExactDuration(seconds)).toBe(expectedText);
});
