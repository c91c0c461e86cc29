import { useRecordSelector } from '../../platform/records/useRecords';
import type { Profile } from '../profiles/profiles.schema';
import { readProfile } from '../profiles/profiles.service';
import { readRecentAttempts } from '../progress/progress.repository';
import type { Progress } from '../progress/progress.types';
import { useProfileProgress } from '../progress/useProgress';
import { getRecentActivity, type RecentActivity } from './learner-reports.rules';

export function useLearnerReport(profileId: string): {
  profile: Profile;
  progress: Progress;
  activities: RecentActivity[];
} {
  const profile = useRecordSelector((records) => readProfile(records, profileId));
  const attempts = useRecordSelector((records) => readRecentAttempts(records, profileId));
  const progress = useProfileProgress(profileId);
  return { profile, progress, activities: getRecentActivity(progress, attempts) };
}
