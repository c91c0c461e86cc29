import { z } from 'zod/v3';
import type { PickedDocument } from '../../platform/document-picker.types';
import { decodeEnvelope } from '../../platform/records/record-codec.rules';
import type { RecordStore } from '../../platform/records/record.store';
import type { RecordDefinition } from '../../platform/records/record.types';
import { findNameProblem, normalizeName } from '../profiles/name.rules';
import { getProfileRecord } from '../profiles/profiles.repository';
import { getProgressRecord } from '../progress/progress.repository';
import { BackupError } from './backup-error';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_MB } from './backup.constants';
import { findBackupRecord } from './backup.repository';
import type { BackupProblem, BackupProfile, ProgressListener } from './backup.types';
import { mapInBatches } from './map-in-batches';

/** A record is validated before its profile has an id, and only the key depends on the id. */
const UNASSIGNED_ID = 'unassigned';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().min(1),
  profiles: z.unknown(),
});
const profilesSchema = z.array(z.record(z.unknown()));

function runOrReject<Value>(problem: BackupProblem, run: () => Value): Value {
  try {
    return run();
  } catch {
    throw new BackupError(problem);
  }
}

function parseRecord<Value>(definition: RecordDefinition<Value> | undefined, envelope: unknown): Value {
  // Only a later release writes a record that this one has no definition for.
  if (!definition) throw new BackupError('newer');
  const result = decodeEnvelope(definition, envelope);
  if (result.status === 'newer') throw new BackupError('newer');
  if (result.status === 'unreadable') throw new BackupError('invalid-value', result.fieldPath);
  return result.value;
}

async function parseProfile({
  details: detailsEnvelope,
  progress: progressEnvelope,
  ...otherEnvelopes
}: Record<string, unknown>): Promise<BackupProfile> {
  const details = parseRecord(getProfileRecord(UNASSIGNED_ID), detailsEnvelope);
  if (findNameProblem(details.name) === 'too-long') throw new BackupError('invalid-value', 'name');
  return {
    details: { ...details, name: normalizeName(details.name) },
    progress: parseRecord(getProgressRecord(UNASSIGNED_ID), progressEnvelope),
    otherRecords: new Map(
      await mapInBatches(Object.entries(otherEnvelopes), ([name, envelope]): [string, unknown] => [
        name,
        parseRecord(findBackupRecord(UNASSIGNED_ID, name), envelope),
      ]),
    ),
  };
}

/** Validates the whole file and changes nothing. Rejects with a `BackupError`. */
export async function readBackup(
  { sizeBytes, readBytes }: PickedDocument,
  onProgress?: ProgressListener,
): Promise<BackupProfile[]> {
  if (sizeBytes > MAX_BACKUP_MB * 1e6) throw new BackupError('too-large');
  const bytes = await readBytes();
  const text = runOrReject('not-utf-8', () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (!text.includes(BACKUP_FORMAT)) throw new BackupError('not-a-backup');
  const header = runOrReject('damaged', () => headerSchema.parse(JSON.parse(text)));
  if (header.version > BACKUP_VERSION) throw new BackupError('newer');
  const profiles = runOrReject('damaged', () => profilesSchema.parse(header.profiles));
  if (profiles.length === 0) throw new BackupError('empty');

  const parsedProfiles: BackupProfile[] = [];
  for (const envelopes of profiles) {
    parsedProfiles.push(await parseProfile(envelopes));
    onProgress?.({ doneCount: parsedProfiles.length, totalCount: profiles.length });
  }
  return parsedProfiles;
}

/** `details` is written last, so that a profile appears only when it is whole. */
export async function addBackupProfile(
  records: RecordStore,
  { details, progress, otherRecords }: BackupProfile,
  profileId: string,
  now: Date,
): Promise<void> {
  await mapInBatches([...otherRecords], ([recordName, value]) => {
    const definition = findBackupRecord(profileId, recordName);
    if (definition) records.write(definition, value);
  });
  records.write(getProgressRecord(profileId), progress);
  records.write(getProfileRecord(profileId), { ...details, id: profileId, createdAt: now.toISOString() });
}
