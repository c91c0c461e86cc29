import { z } from 'zod/v3';
import type { RecordStore } from '../../platform/records/record.store';
import type { RecordDefinition } from '../../platform/records/record.types';
import { getProfileKey } from './profile-key.rules';
import { profileSchema, type Profile } from './profiles.schema';

const RECORD_NAME = 'details';

export const ACTIVE_PROFILE_ID_RECORD: RecordDefinition<string | null> = {
  key: 'active-profile-id',
  schema: z.string().nullable(),
  initialValue: null,
};

/** A profile whose record is unreadable opens without a name, and keeps its progress. */
export function getProfileRecord(profileId: string): RecordDefinition<Profile> {
  return {
    key: getProfileKey(profileId, RECORD_NAME),
    schema: profileSchema,
    initialValue: {
      id: profileId,
      name: '',
      avatarId: 0,
      createdAt: '1970-01-01T00:00:00.000Z',
      isAutoReadEnabled: false,
    },
  };
}

/** There is no index record, because damage to it would hide every profile. */
export function getProfileIds(records: RecordStore): string[] {
  const suffix = `/${RECORD_NAME}`;
  return records
    .getKeys()
    .filter((key) => key.endsWith(suffix))
    .flatMap((key) => key.split('/')[1] ?? []);
}
