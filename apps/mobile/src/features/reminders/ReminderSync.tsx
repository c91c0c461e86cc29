import { useToast } from '@orbitling/ui';
import { useEffect, useState } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useIsAppActive } from '../../platform/useIsAppActive';
import { useServices } from '../../platform/useServices';
import { getAccessEndMs } from '../access/access.rules';
import { useEntitlement } from '../access/useEntitlement';
import { reminderMessages as messages } from './reminders.messages';
import { createReminderSync } from './reminders.service';

/** Keeps the scheduled notifications up to date for as long as it is mounted. */
export function ReminderSync(): null {
  const records = useRecords();
  const services = useServices();
  const showToast = useToast();
  const isAppActive = useIsAppActive();
  const accessEndMs = getAccessEndMs(useEntitlement());
  const [syncReminders] = useState(() =>
    createReminderSync(records, services, () => showToast({ tone: 'error', text: messages.schedulingFailed })),
  );

  useEffect(
    () => records.state.subscribe(() => void syncReminders({ accessEndMs })),
    [accessEndMs, records, syncReminders],
  );

  // Forced, because the permission can change in the system settings while the plan stays the same.
  useEffect(() => {
    if (isAppActive) void syncReminders({ accessEndMs, isForced: true });
  }, [accessEndMs, isAppActive, syncReminders]);

  return null;
}
