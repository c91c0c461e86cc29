import { INITIAL_PROGRESS } from '../progress/progress.rules';
import { getCategoryAccuracies, getOverallAccuracy, getRecentActivity } from './learner-reports.rules';

const PROGRESS = {
  ...INITIAL_PROGRESS,
  readLessons: { mercury: '2027-01-05', venus: '2027-01-07' },
  categoryScores: { sun: { correctCount: 27, answerCount: 30 }, stars: { correctCount: 3, answerCount: 10 } },
};

test('categories are listed weakest first', () => {
  expect(getCategoryAccuracies(PROGRESS)).toMatchObject([
    { category: 'stars', fraction: 0.3 },
    { category: 'sun', fraction: 0.9 },
  ]);
});

test('overall accuracy weighs each answer equally', () => {
  expect(getOverallAccuracy(PROGRESS)).toBe(0.75);
});

test('a new learner has no accuracy', () => {
  expect(getOverallAccuracy(INITIAL_PROGRESS)).toBeNull();
});

test('lessons and attempts are merged, newest first', () => {
  const attempt = { at: '2027-01-06T10:00:00.000Z' };

  expect(getRecentActivity(PROGRESS, [attempt])).toMatchObject([
    { lessonId: 'venus' },
    { attempt },
    { lessonId: 'mercury' },
  ]);
});
