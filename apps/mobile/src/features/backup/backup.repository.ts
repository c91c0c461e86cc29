import type { RecordDefinition } from '../../platform/records/record.types';
import { getSavedExamRecord } from '../exam/exam.repository';
import { getBookmarksRecord } from '../learn/bookmarks.repository';
import { getProfileKey } from '../profiles/profile-key.rules';
import { getProfileRecord } from '../profiles/profiles.repository';
import { getAttemptChunkRecord, getProgressRecord } from '../progress/progress.repository';
import { getRocketLabRecord } from '../rocket-lab/rocket-lab.repository';

/**
 * The definition of a profile's record, if a backup carries it. It does not carry what belongs to one device or one day:
 * the reminder, a multiplayer ticket and an unfinished Daily Challenge.
 */
export function findBackupRecord(profileId: string, recordName: string): RecordDefinition<unknown> | undefined {
  const [, parameter = ''] = recordName.split('/');
  const candidates = [
    getProfileRecord(profileId),
    getProgressRecord(profileId),
    getBookmarksRecord(profileId),
    getRocketLabRecord(profileId),
    getSavedExamRecord(profileId, parameter),
    getAttemptChunkRecord(profileId, Number(parameter)),
  ];
  return candidates.find(({ key }) => key === getProfileKey(profileId, recordName));
}
