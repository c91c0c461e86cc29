import type { LocalDate } from '../../platform/local-date.rules';
import { isChallengeCompleted } from '../progress/challenge-dates.rules';
import type { Progress } from '../progress/progress.types';
import type { Challenge } from './challenge.schema';

export type ChallengeState = { status: 'ready' | 'in-progress' | 'done'; answerCount: number };

/** Home calls this, so it must not look up a question: that would load every question file at startup. */
export function getChallengeState(
  progress: Progress,
  savedChallenge: Challenge | null,
  today: LocalDate,
): ChallengeState {
  const items = savedChallenge?.startedOn === today ? savedChallenge.session.items : [];
  const answerCount = items.filter(({ selectedIndex }) => selectedIndex !== null).length;
  if (isChallengeCompleted(progress, today)) return { status: 'done', answerCount };
  return { status: answerCount > 0 ? 'in-progress' : 'ready', answerCount };
}
