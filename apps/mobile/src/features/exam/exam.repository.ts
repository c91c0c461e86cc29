import type { RecordDefinition } from '../../platform/records/record.types';
import { getProfileKey } from '../profiles/profile-key.rules';
import { sessionSchema, type Session } from '../quiz/session.schema';

const savedExamSchema = sessionSchema.nullable();

export function getSavedExamRecord(profileId: string, courseId: string): RecordDefinition<Session | null> {
  return { key: getProfileKey(profileId, `exam/${courseId}`), schema: savedExamSchema, initialValue: null };
}
