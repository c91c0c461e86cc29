import { getAnimatedStreak, getStreak, getStreakCount } from './meteor-streaks.rules';

test('a sky without meteors has no streaks', () => {
  expect(getStreakCount(0)).toBe(0);
});

test('a streak moves away from the radiant', () => {
  expect(getStreak(1, 0.8).headDistance).toBeGreaterThan(getStreak(1, 0.2).headDistance);
});

test('a fast meteor is gone while a slow one still shines', () => {
  const isShining = [71, 20].map((speedKmPerSecond) => getAnimatedStreak(0, 1, speedKmPerSecond).opacity > 0);
  expect(isShining).toEqual([false, true]);
});
