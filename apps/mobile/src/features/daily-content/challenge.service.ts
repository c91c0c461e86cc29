import type { LocalDate } from '../../platform/local-date.rules';
import type { RandomSource } from '../../platform/random-source.types';
import type { RecordStore } from '../../platform/records/record.store';
import { readProgress } from '../progress/progress.service';
import { canResumeSession, createSession } from '../quiz/session.rules';
import { getSavedChallengeRecord } from './challenge.repository';
import type { Challenge } from './challenge.schema';
import { findDailyEntry } from './daily-entry.rules';

export function createChallenge(today: LocalDate, { random, createId }: RandomSource): Challenge {
  return { startedOn: today, session: createSession(createId(), findDailyEntry(today).challengeQuestionIds, random) };
}

/** A challenge that was left on another date is not resumed. */
export function readResumableChallenge(records: RecordStore, profileId: string, today: LocalDate): Challenge | null {
  const challenge = records.read(getSavedChallengeRecord(profileId));
  if (challenge?.startedOn !== today) return null;
  return canResumeSession(challenge.session, readProgress(records, profileId)) ? challenge : null;
}

/** `null` clears the saved challenge. */
export function saveChallenge(records: RecordStore, profileId: string, challenge: Challenge | null): void {
  records.write(getSavedChallengeRecord(profileId), challenge);
}
