import type { Profile } from '../profiles/profiles.schema';
import type { Progress } from '../progress/progress.types';

export type BackupProblem =
  'too-large' | 'unopenable' | 'not-utf-8' | 'not-a-backup' | 'damaged' | 'invalid-value' | 'newer' | 'empty';

/** One learner of a backup file, migrated and validated. */
export type BackupProfile = {
  details: Profile;
  progress: Progress;
  /** The remaining records, by name. */
  otherRecords: Map<string, unknown>;
};

/** Counts profiles. */
export type TaskProgress = { doneCount: number; totalCount: number };

export type ProgressListener = (progress: TaskProgress) => void;
