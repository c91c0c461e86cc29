import { createEnvelope } from '../../platform/records/record-codec.rules';
import type { RecordStore } from '../../platform/records/record.store';
import { getProfileKeyPrefix } from '../profiles/profile-key.rules';
import { readProfiles } from '../profiles/profiles.service';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backup.constants';
import { findBackupRecord } from './backup.repository';
import type { ProgressListener } from './backup.types';
import { mapInBatches } from './map-in-batches';

async function readEnvelopes(records: RecordStore, profileId: string): Promise<Record<string, unknown>> {
  const keyPrefix = getProfileKeyPrefix(profileId);
  const definitions = records
    .getKeys()
    .filter((key) => key.startsWith(keyPrefix))
    .flatMap((key) => findBackupRecord(profileId, key.slice(keyPrefix.length)) ?? []);
  const entries = await mapInBatches(definitions, (definition) => [
    definition.key.slice(keyPrefix.length),
    createEnvelope(definition, records.read(definition)),
  ]);
  return Object.fromEntries(entries);
}

/** The text of a backup file with every profile. */
export async function createBackup(records: RecordStore, onProgress?: ProgressListener): Promise<string> {
  const storedProfiles = readProfiles(records);
  const profiles: Record<string, unknown>[] = [];
  for (const { id } of storedProfiles) {
    profiles.push(await readEnvelopes(records, id));
    onProgress?.({ doneCount: profiles.length, totalCount: storedProfiles.length });
  }
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, profiles });
}
