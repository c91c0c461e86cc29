import type { RecordDefinition } from '../../platform/records/record.types';
import { getProfileKey } from '../profiles/profile-key.rules';
import { challengeSchema, type Challenge } from './challenge.schema';

const savedChallengeSchema = challengeSchema.nullable();

export function getSavedChallengeRecord(profileId: string): RecordDefinition<Challenge | null> {
  return { key: getProfileKey(profileId, 'daily-challenge'), schema: savedChallengeSchema, initialValue: null };
}
