import type { LocalDate } from '../../platform/local-date.rules';
import type { Progress } from './progress.types';
import { findIds, getStatus, setStatuses } from './status-table.rules';

const COMPLETED = 'c';

export function isChallengeCompleted({ challengeStatuses }: Progress, date: LocalDate): boolean {
  return getStatus(challengeStatuses, date) === COMPLETED;
}

export function getCompletedChallengeDates({ challengeStatuses }: Progress): LocalDate[] {
  return findIds(challengeStatuses, [COMPLETED]);
}

export function addCompletedChallenge(
  statuses: Progress['challengeStatuses'],
  date: LocalDate,
): Progress['challengeStatuses'] {
  return setStatuses(statuses, { [date]: COMPLETED });
}
