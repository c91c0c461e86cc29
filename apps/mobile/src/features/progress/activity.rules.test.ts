import fc from 'fast-check';
import {
  applySteps,
  createChallenge,
  createExam,
  createLesson,
  createQuiz,
} from '../../../test/support/activity-builders';
import { progressSchema } from './progress.schema';

const GAME = { kind: 'game', id: 'game', role: 'player', isWinner: true };

test.each([
  ['a lesson', [createLesson()], 25],
  ['a lesson that was read before', [createLesson(), createLesson()], 0],
  ['7 correct quiz answers, on a second run too', [createQuiz(7), createQuiz(7)], 70],
  ['3 correct answers in a quiz that was left', [createQuiz(3, { total: 4, isFinished: false })], 30],
  ['a Daily Challenge, whatever its score', [createChallenge(0, '2027-01-08')], 50],
  ['a second Daily Challenge of one date', [createChallenge(5, '2027-01-08'), createChallenge(5, '2027-01-08')], 0],
  ['a first exam pass', [createExam(16)], 100],
  ['a second pass', [createExam(16), createExam(20)], 0],
  ['a failed exam', [createExam(15)], 0],
  ['a multiplayer game', [GAME], 0],
])('XP for %s', (_, steps, expectedXp) => {
  expect(applySteps(...steps).xpEarned).toBe(expectedXp);
});

test.each([
  ['a lesson read again', createLesson(), 2],
  ['a failed exam', createExam(0), 2],
  ['a quiz that was left', createQuiz(3, { total: 4, isFinished: false }), 1],
  ['a multiplayer game', GAME, 1],
])('the streak after a lesson, and on the next day %s', (_, activity, expectedDays) => {
  expect(applySteps(createLesson(), [activity, '2027-01-09T10:00']).progress.streakDays).toBe(expectedDays);
});

test.each([
  ['a quiz', createQuiz(7), 0.7],
  ['a Daily Challenge', createChallenge(5, '2027-01-08'), 0.75],
  ['an exam', createExam(20), 0.5],
])('the skill rating after %s', (_, activity, expectedRating) => {
  expect(applySteps(activity).progress.skillRating).toBe(expectedRating);
});

test('the record keeps the last 50 activity ids', () => {
  const lessons = Array.from({ length: 51 }, () => createLesson());

  expect(applySteps(...lessons).progress.recentActivityIds).toEqual(lessons.slice(1).map(({ id }) => id));
});

describe('for any sequence of activities', () => {
  const activities = fc.array(
    fc.oneof(
      fc.constantFrom('mars', 'venus').map(createLesson),
      fc.nat(10).map(createQuiz),
      fc.nat(20).map(createExam),
    ),
    { minLength: 1 },
  );
  const assertForAll = (predicate) => fc.assert(fc.property(activities, predicate), { seed: 1 });

  test('applying each one twice equals applying it once', () => {
    assertForAll((steps) => {
      expect(applySteps(...steps.flatMap((step) => [step, step])).progress).toEqual(applySteps(...steps).progress);
    });
  });

  test('the progress survives being saved and read', () => {
    assertForAll((steps) => {
      const { progress } = applySteps(...steps);
      expect(progressSchema.parse(JSON.parse(JSON.stringify(progress)))).toEqual(progress);
    });
  });
});
