import { ACHIEVEMENTS, CATEGORIES, COURSES, DISCOVERY_TOPICS, getQuestion, getQuestions } from '@orbitling/content';
import { createExam, createLesson } from '../../../test/support/activity-builders';
import { addLocalDays } from '../../platform/local-date.rules';
import { findDailyEntry } from '../daily-content/daily-entry.rules';
import { applyActivity } from '../progress/activity.rules';
import { INITIAL_PROGRESS } from '../progress/progress.rules';
import { getRewardQueue } from './reward-queue.rules';

/** 54 streak cards and 11 exam cards make 65. */
const DAY_COUNT = 54 * 7;

function createAnswers(questions, isCorrect) {
  return questions.map(({ id, category }) => ({ questionId: id, category, isCorrect }));
}

/** A challenge, a quiz, a game and one discovery per topic, and a whole course while any is left. */
function createDayActivities(date, dayIndex) {
  const challengeQuestions = findDailyEntry(date).challengeQuestionIds.map(getQuestion);
  const quizQuestions = getQuestions(CATEGORIES[dayIndex % CATEGORIES.length]).slice(0, 10);
  const isFirstDay = dayIndex === 0;
  const course = COURSES[dayIndex];
  return [
    { kind: 'daily', id: `daily/${date}`, startedOn: date, answers: createAnswers(challengeQuestions, true) },
    { kind: 'quiz', id: `quiz/${date}`, isFinished: true, answers: createAnswers(quizQuestions, !isFirstDay) },
    { kind: 'game', id: `game/${date}`, role: isFirstDay ? 'host' : 'player', isWinner: !isFirstDay },
    ...DISCOVERY_TOPICS.map((topic) => ({ kind: 'discovery', id: `${topic}/${date}`, topic, itemId: date })),
    ...(course ? [...course.lessonIds.map(createLesson), createExam(20, { courseId: course.id })] : []),
  ];
}

function simulateDailyPlay() {
  let progress = INITIAL_PROGRESS;
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const date = addLocalDays('2027-06-01', dayIndex);
    for (const activity of createDayActivities(date, dayIndex)) {
      progress = applyActivity(progress, activity, new Date(`${date}T16:00`)).progress;
    }
  }
  return getRewardQueue(progress);
}

const rewards = simulateDailyPlay();
const cardRewards = rewards.filter(({ kind }) => kind === 'card');

test('the first 64 cards of a year of daily play are all different', () => {
  expect(new Set(cardRewards.slice(0, 64).map(({ cardId }) => cardId)).size).toBe(64);
});

test('the 65th card is the first duplicate', () => {
  expect(cardRewards.findIndex(({ isDuplicate }) => isDuplicate)).toBe(64);
});

test('a year of daily play earns every achievement, once each', () => {
  const earnedIds = rewards.filter(({ kind }) => kind === 'achievement').map(({ achievementId }) => achievementId);

  expect(earnedIds.sort()).toEqual(ACHIEVEMENTS.map(({ id }) => id).sort());
});
