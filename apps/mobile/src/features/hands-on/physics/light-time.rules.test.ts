import { getLightSeconds } from './light-time.rules';

test('a signal reaches the Moon in 1.3 seconds', () => {
  expect(getLightSeconds('moon')).toBeCloseTo(1.3, 1);
});

test('a signal reaches Mars in 12.5 minutes at its average distance', () => {
  expect(getLightSeconds('mars') / 60).toBeCloseTo(12.5, 1);
});

test('a signal reaches Voyager 1 in a day', () => {
  expect(getLightSeconds('voyager') / 3600).toBeCloseTo(24, 1);
});
