import { getCourse, getQuestion, getQuestions, type Category } from '@orbitling/content';
import { subDays } from 'date-fns/subDays';
import { activateProfile, saveProfile } from '../../src/features/profiles/profiles.service';
import { EXAM_QUESTION_COUNT } from '../../src/features/progress/progress.constants';
import { getProgressRecord } from '../../src/features/progress/progress.repository';
import { readProgress, recordActivity } from '../../src/features/progress/progress.service';
import type { Activity, Answer, Progress } from '../../src/features/progress/progress.types';
import { QUIZ_QUESTION_COUNT } from '../../src/features/quiz/quiz.constants';
import type { RecordStore } from '../../src/platform/records/record.store';

export type Scenario = (records: RecordStore, now: Date) => void;

type Learner = {
  id: string;
  record: (activity: Activity, daysAgo: number) => void;
  readLesson: (lessonId: string, daysAgo: number) => void;
  playQuiz: (category: Category, score: number, daysAgo: number) => void;
  /** Reads the course's lessons and passes its exam. */
  passCourse: (courseId: string, score: number, daysAgo: number) => void;
  overrideProgress: (changes: Partial<Progress>) => void;
};

function createAnswers(questionIds: readonly string[], score: number): Answer[] {
  return questionIds.map((questionId, index) => ({
    questionId,
    category: getQuestion(questionId).category,
    isCorrect: index < score,
  }));
}

/** Adds a profile and makes it active. Its history goes through the app's own rules, with every reward already seen. */
export function addLearner(
  records: RecordStore,
  now: Date,
  profile: { id: string; name: string; avatarId?: number; isAutoReadEnabled?: boolean },
): Learner {
  const { id, name } = profile;
  const createdAt = new Date(subDays(now, 400).getTime() + records.getKeys().length).toISOString();
  saveProfile(records, { avatarId: 0, isAutoReadEnabled: false, createdAt, ...profile }, now);
  activateProfile(records, id);

  function overrideProgress(changes: Partial<Progress>): void {
    records.write(getProgressRecord(id), { ...readProgress(records, id), ...changes });
  }

  function recordPastActivity(activity: Activity, daysAgo: number): void {
    recordActivity(records, id, activity, subDays(now, daysAgo));
    overrideProgress({ pendingRewardIds: [] });
  }

  function readLesson(lessonId: string, daysAgo: number): void {
    recordPastActivity({ kind: 'lesson', id: `lesson/${lessonId}/${daysAgo}`, lessonId }, daysAgo);
  }

  return {
    id,
    record: recordPastActivity,
    readLesson,
    overrideProgress,
    playQuiz: (category, score, daysAgo) => {
      const questionIds = getQuestions(category)
        .slice(0, QUIZ_QUESTION_COUNT)
        .map((question) => question.id);
      recordPastActivity(
        {
          kind: 'quiz',
          id: `quiz/${category}/${daysAgo}`,
          answers: createAnswers(questionIds, score),
          isFinished: true,
        },
        daysAgo,
      );
    },
    passCourse: (courseId, score, daysAgo) => {
      const { lessonIds, examQuestionPool } = getCourse(courseId);
      for (const lessonId of lessonIds) readLesson(lessonId, daysAgo);
      const answers = createAnswers(examQuestionPool.slice(0, EXAM_QUESTION_COUNT), score);
      recordPastActivity(
        { kind: 'exam', id: `exam/${courseId}/${daysAgo}`, courseId, answers, learnerName: name },
        daysAgo,
      );
    },
  };
}
