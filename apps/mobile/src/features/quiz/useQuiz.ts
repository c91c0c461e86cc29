import { getQuestion, getQuestions, hasQuestion, type Question } from '@orbitling/content';
import { useState } from 'react';
import { useLeaveConfirmation, type LeaveConfirmation } from '../../components/useLeaveConfirmation';
import type { RootParamList } from '../../platform/navigation.types';
import { useToday } from '../../platform/useNow';
import { useServices } from '../../platform/useServices';
import { getDueMistakeIds, getSeenQuestionIds } from '../progress/answers.rules';
import type { ActivityResult, Answer } from '../progress/progress.types';
import { updateSkillRating } from '../progress/skill.rules';
import { useProgress } from '../progress/useProgress';
import { useRecordActivity } from '../progress/useRecordActivity';
import { selectQuestion } from './question-selection.rules';
import { QUIZ_QUESTION_COUNT } from './quiz.constants';
import { createSession, createSessionItem, getAnswers } from './session.rules';
import type { Session } from './session.schema';
import { useSession } from './useSession';

type QuizModel = {
  session: Session;
  questionCount: number;
  /** Set once the learner has moved past the last explanation. */
  result: ActivityResult | null;
  leaveConfirmation: LeaveConfirmation;
  onAnswer: (choiceIndex: number) => void;
  onNext: () => void;
};

/** The questions that a quiz draws from, fixed when it opens. */
export function useQuestionPool(topic: RootParamList['Quiz']['topic']): readonly Question[] {
  const progress = useProgress();
  const today = useToday();
  const [pool] = useState(() =>
    topic === 'practice' ? getDueMistakeIds(progress, today).filter(hasQuestion).map(getQuestion) : getQuestions(topic),
  );
  return pool;
}

export function useQuiz(pool: readonly Question[]): QuizModel {
  const { random, createId } = useServices().randomSource;
  const progress = useProgress();
  const recordActivity = useRecordActivity();
  const questionCount = Math.min(QUIZ_QUESTION_COUNT, pool.length);

  function selectNextId(answers: Answer[]): string {
    const context = {
      skillRating: updateSkillRating(progress.skillRating, answers),
      seenIds: getSeenQuestionIds(progress),
      askedIds: answers.map(({ questionId }) => questionId),
    };
    return selectQuestion(pool, context, random).id;
  }

  const [session, dispatch] = useSession(() => createSession(createId(), [selectNextId([])], random));
  const [result, setResult] = useState<ActivityResult | null>(null);
  const [isResultShown, setIsResultShown] = useState(false);
  const answers = getAnswers(session);
  const leaveConfirmation = useLeaveConfirmation(answers.length > 0 && !result, () =>
    recordActivity({ kind: 'quiz', id: session.id, answers, isFinished: false }),
  );

  function onAnswer(choiceIndex: number): void {
    const allAnswers = getAnswers(dispatch({ type: 'answer', choiceIndex }));
    if (allAnswers.length < questionCount) return;
    const activityResult = recordActivity({ kind: 'quiz', id: session.id, answers: allAnswers, isFinished: true });
    setResult((firstResult) => firstResult ?? activityResult);
  }

  function onNext(): void {
    if (result) setIsResultShown(true);
    else dispatch({ type: 'next', newItem: createSessionItem(selectNextId(answers), random) });
  }

  return { session, questionCount, result: isResultShown ? result : null, leaveConfirmation, onAnswer, onNext };
}
