import type { RecordStore } from '../../platform/records/record.store';
import { recordActivity } from '../progress/progress.service';
import { getProfileKeyPrefix } from './profile-key.rules';
import { ACTIVE_PROFILE_ID_RECORD, getProfileIds, getProfileRecord } from './profiles.repository';
import type { Profile } from './profiles.schema';

export function readProfile(records: RecordStore, profileId: string): Profile {
  return records.read(getProfileRecord(profileId));
}

/** Oldest first. */
export function readProfiles(records: RecordStore): Profile[] {
  return getProfileIds(records)
    .map((profileId) => readProfile(records, profileId))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function readActiveProfile(records: RecordStore): Profile | null {
  const profileId = records.read(ACTIVE_PROFILE_ID_RECORD);
  return profileId === null ? null : readProfile(records, profileId);
}

export function activateProfile(records: RecordStore, profileId: string): void {
  records.write(ACTIVE_PROFILE_ID_RECORD, profileId);
}

/** Creates or updates a profile, and issues any certificate that was waiting for a printable name. */
export function saveProfile(records: RecordStore, profile: Profile, now: Date): void {
  records.write(getProfileRecord(profile.id), profile);
  const activityId = `rename/${now.toISOString()}/${profile.name}`;
  recordActivity(records, profile.id, { kind: 'rename', id: activityId, learnerName: profile.name }, now);
}

export function deleteProfile(records: RecordStore, profileId: string): void {
  if (records.read(ACTIVE_PROFILE_ID_RECORD) === profileId) records.write(ACTIVE_PROFILE_ID_RECORD, null);
  const keyPrefix = getProfileKeyPrefix(profileId);
  records.removeWhere((key) => key.startsWith(keyPrefix));
}
