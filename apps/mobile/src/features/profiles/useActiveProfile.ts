import { useRecordSelector } from '../../platform/records/useRecords';
import type { Profile } from './profiles.schema';
import { readActiveProfile } from './profiles.service';

export function useOptionalActiveProfile(): Profile | null {
  return useRecordSelector(readActiveProfile);
}

/** For screens that the navigator offers only while a profile is active. */
export function useActiveProfile(): Profile {
  const profile = useOptionalActiveProfile();
  if (!profile) throw new Error('useActiveProfile was called without an active profile');
  return profile;
}
