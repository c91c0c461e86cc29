import type { RecordStore } from '../../platform/records/record.store';
import type { RecordDefinition } from '../../platform/records/record.types';
import { getProfileKey } from '../profiles/profile-key.rules';
import { INITIAL_PROGRESS } from './progress.rules';
import { attemptSchema, progressSchema } from './progress.schema';
import type { Attempt, Progress } from './progress.types';

const ATTEMPTS_PER_CHUNK = 100;

const attemptChunkSchema = attemptSchema.array();

export function getProgressRecord(profileId: string): RecordDefinition<Progress> {
  return { key: getProfileKey(profileId, 'progress'), schema: progressSchema, initialValue: INITIAL_PROGRESS };
}

export function getAttemptChunkRecord(profileId: string, chunkIndex: number): RecordDefinition<Attempt[]> {
  return { key: getProfileKey(profileId, `attempts/${chunkIndex}`), schema: attemptChunkSchema, initialValue: [] };
}

/** `attemptIndex` counts the profile's earlier attempts. Only the last chunk is read and written. */
export function appendAttempt(records: RecordStore, profileId: string, attemptIndex: number, attempt: Attempt): void {
  const chunkRecord = getAttemptChunkRecord(profileId, Math.floor(attemptIndex / ATTEMPTS_PER_CHUNK));
  records.write(chunkRecord, [...records.read(chunkRecord), attempt]);
}

/** Newest first, from the last two chunks. */
export function readRecentAttempts(records: RecordStore, profileId: string): Attempt[] {
  const chunkCount = Math.ceil(records.read(getProgressRecord(profileId)).counters.attempts / ATTEMPTS_PER_CHUNK);
  return [chunkCount - 2, chunkCount - 1]
    .filter((chunkIndex) => chunkIndex >= 0)
    .flatMap((chunkIndex) => records.read(getAttemptChunkRecord(profileId, chunkIndex)))
    .reverse();
}
