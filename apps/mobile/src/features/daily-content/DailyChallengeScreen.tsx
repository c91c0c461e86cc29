import type { ReactElement } from 'react';
import { QuizQuestion } from '../quiz/QuizQuestion';
import { QuizResult } from '../quiz/QuizResult';
import { challengeMessages as messages } from './daily-content.messages';
import { useDailyChallenge } from './useDailyChallenge';

export function DailyChallengeScreen(): ReactElement {
  const { session, result, onAnswer, onNext } = useDailyChallenge();
  if (result) return <QuizResult title={messages.title} session={session} xpEarned={result.xpEarned} />;
  return <QuizQuestion session={session} questionCount={session.items.length} onAnswer={onAnswer} onNext={onNext} />;
}
