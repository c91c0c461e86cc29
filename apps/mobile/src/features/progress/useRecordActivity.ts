import type { DiscoveryTopic } from '@orbitling/content';
import { useCallback } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useServices } from '../../platform/useServices';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { useAchievementToast } from '../rewards/useAchievementToast';
import { isNewDiscovery } from './activity.rules';
import { readProgress, recordActivity } from './progress.service';
import type { Activity, ActivityResult } from './progress.types';

/** Applies and saves an activity of the active profile. */
export function useRecordActivity(): (activity: Activity) => ActivityResult {
  const records = useRecords();
  const { clock } = useServices();
  const profileId = useActiveProfile().id;
  return useCallback(
    (activity) => recordActivity(records, profileId, activity, clock.getNow()),
    [clock, profileId, records],
  );
}

/** Counts an item toward the achievements of `topic`. An item that was counted before writes nothing. */
export function useRecordDiscovery(topic: DiscoveryTopic): (itemId: string) => void {
  const records = useRecords();
  const profileId = useActiveProfile().id;
  const onActivity = useRecordActivity();
  const announceAchievements = useAchievementToast();
  return useCallback(
    (itemId) => {
      if (!isNewDiscovery(readProgress(records, profileId), topic, itemId)) return;
      const { rewards } = onActivity({ kind: 'discovery', id: `${topic}/${itemId}`, topic, itemId });
      announceAchievements(rewards);
    },
    [announceAchievements, onActivity, profileId, records, topic],
  );
}
