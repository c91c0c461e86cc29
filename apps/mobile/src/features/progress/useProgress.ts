import { useRecord } from '../../platform/records/useRecords';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { getProgressRecord } from './progress.repository';
import type { Progress } from './progress.types';

export function useProfileProgress(profileId: string): Progress {
  return useRecord(getProgressRecord(profileId));
}

/** The active profile's progress. */
export function useProgress(): Progress {
  return useProfileProgress(useActiveProfile().id);
}
