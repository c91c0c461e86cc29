import { getCourse } from '@orbitling/content';
import { applySteps, createExam, createLesson } from '../../../test/support/activity-builders';
import { getCourseProgress, getXpBarFraction } from './progress.rules';

test('one of three lessons and the exam make a course half done', () => {
  const { progress } = applySteps(createLesson('planet-earth'), createExam(16));

  expect(getCourseProgress(progress, getCourse('home-in-space')).fraction).toBe(0.5);
});

test.each([
  [0, 0],
  [250, 0.5],
  [500, 0],
  [1400, 0.8],
])('%i XP fills %d of the bar', (xp, expectedFraction) => {
  expect(getXpBarFraction(xp)).toBe(expectedFraction);
});
