import { applyActivity } from '../../src/features/progress/activity.rules';
import { INITIAL_PROGRESS } from '../../src/features/progress/progress.rules';

let activityCount = 0;

function createActivity(kind, fields) {
  activityCount += 1;
  return { kind, id: `activity-${activityCount}`, ...fields };
}

function createAnswers(score, total) {
  return Array.from({ length: total }, (_, index) => ({
    questionId: `question-${String(index + 1).padStart(2, '0')}`,
    category: 'planets',
    isCorrect: index < score,
  }));
}

export const createLesson = (lessonId = 'mars') => createActivity('lesson', { lessonId });
export const createQuiz = (score, { total = 10, isFinished = true } = {}) =>
  createActivity('quiz', { answers: createAnswers(score, total), isFinished });
export const createChallenge = (score, startedOn) =>
  createActivity('daily', { answers: createAnswers(score, 5), startedOn });
export const createExam = (score, { courseId = 'home-in-space', learnerName = 'Mia' } = {}) =>
  createActivity('exam', { answers: createAnswers(score, 20), courseId, learnerName });

/** Applies each step to a new profile and returns the last result. A step is an activity, or `[activity, localTime]`. */
export function applySteps(...steps) {
  return steps.reduce(
    ({ progress }, step) => {
      const [activity, localTime = '2027-01-08T10:00'] = [step].flat();
      return applyActivity(progress, activity, new Date(localTime));
    },
    { progress: INITIAL_PROGRESS },
  );
}
