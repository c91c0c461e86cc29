import { createEnvelope } from '../../platform/records/record-codec.rules';
import type { RecordStore } from '../../platform/records/record.store';
import { getProfileKeyPrefix } from '../profiles/profile-key.rules';
import { readProfiles } from '../profiles/profiles.service';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backup.constants';
import { findBackupRecord } from './backup.repository';

function readEnvelopes(records: RecordStore, profileId: string): Record<string, unknown> {
  const keyPrefix = getProfileKeyPrefix(profileId);
  const envelopes: Record<string, unknown> = {};
  for (const key of records.getKeys().filter((storedKey) => storedKey.startsWith(keyPrefix))) {
    const recordName = key.slice(keyPrefix.length);
    const definition = findBackupRecord(profileId, recordName);
    if (definition) envelopes[recordName] = createEnvelope(definition, records.read(definition));
  }
  return envelopes;
}

/** The text of a backup file with every profile. */
export function createBackup(records: RecordStore): string {
  const profiles = readProfiles(records).map(({ id }) => readEnvelopes(records, id));
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, profiles });
}
