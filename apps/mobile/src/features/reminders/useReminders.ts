import { useEffect, useState } from 'react';
import { useRecords, useRecordSelector } from '../../platform/records/useRecords';
import { useIsAppActive } from '../../platform/useIsAppActive';
import { useServices } from '../../platform/useServices';
import { useParentGate } from '../parent-gate/useParentGate';
import type { Profile } from '../profiles/profiles.schema';
import { readProfiles } from '../profiles/profiles.service';
import { getRemindedProfileIds, updateReminder } from './reminders.service';

type RemindersModel = {
  profiles: Profile[];
  /** A reminder is on, and the system does not allow it. */
  isDenied: boolean;
  onToggle: (profileId: string, isEnabled: boolean) => Promise<void>;
  onDisableAll: () => void;
};

export function useReminders(): RemindersModel {
  const records = useRecords();
  const { notificationScheduler } = useServices();
  const passParentGate = useParentGate();
  const isAppActive = useIsAppActive();
  const profiles = useRecordSelector(readProfiles);
  const remindedProfileIds = useRecordSelector(getRemindedProfileIds);
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);

  useEffect(() => {
    if (isAppActive) void notificationScheduler.hasPermission().then(setHasPermission);
  }, [isAppActive, notificationScheduler]);

  async function onToggle(profileId: string, isEnabled: boolean): Promise<void> {
    if (isEnabled && !hasPermission) {
      if (!(await passParentGate())) return;
      setHasPermission((await notificationScheduler.requestPermission()) === 'granted');
    }
    updateReminder(records, profileId, { isEnabled });
  }

  return {
    profiles,
    isDenied: hasPermission === false && remindedProfileIds.length > 0,
    onToggle,
    onDisableAll: () =>
      remindedProfileIds.forEach((profileId) => updateReminder(records, profileId, { isEnabled: false })),
  };
}
