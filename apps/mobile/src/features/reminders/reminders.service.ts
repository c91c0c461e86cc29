import { toLocalDate } from '../../platform/local-date.rules';
import type { ScheduledNotification } from '../../platform/notification-scheduler.types';
import type { RecordStore } from '../../platform/records/record.store';
import type { Services } from '../../platform/services.types';
import { getDisplayName } from '../profiles/profiles.messages';
import { getProfileIds } from '../profiles/profiles.repository';
import { readProfile } from '../profiles/profiles.service';
import { readProgress } from '../progress/progress.service';
import { getCurrentStreakDays } from '../progress/streak.rules';
import { reminderMessages as messages } from './reminders.messages';
import { getReminderRecord, type Reminder } from './reminders.repository';
import { getReminderTimes } from './reminders.rules';

/** iOS keeps at most 64 pending notifications of an app. */
const MAX_NOTIFICATION_COUNT = 50;

export function updateReminder(records: RecordStore, profileId: string, changes: Partial<Reminder>): void {
  const record = getReminderRecord(profileId);
  records.write(record, { ...records.read(record), ...changes });
}

export function getRemindedProfileIds(records: RecordStore): string[] {
  return getProfileIds(records).filter((profileId) => records.read(getReminderRecord(profileId)).isEnabled);
}

function planNotifications(records: RecordStore, accessEndMs: number, now: Date): ScheduledNotification[] {
  return getRemindedProfileIds(records)
    .flatMap((profileId) => {
      const { minuteOfDay } = records.read(getReminderRecord(profileId));
      const progress = readProgress(records, profileId);
      const title = messages.notificationTitle(getDisplayName(readProfile(records, profileId).name));
      return getReminderTimes({ minuteOfDay, lastActiveDate: progress.lastActiveDate, accessEndMs }, now).map(
        (time) => {
          const date = toLocalDate(time);
          const body = messages.notificationBody(getCurrentStreakDays(progress, date));
          return { id: `${profileId}/${date}`, title, body, timeMs: time.getTime() };
        },
      );
    })
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_NOTIFICATION_COUNT);
}

/**
 * Returns a function that makes the system's schedule match the records. Calls run one after another, and an
 * unchanged plan is not scheduled again unless `isForced` is set.
 */
export function createReminderSync(
  records: RecordStore,
  { clock, notificationScheduler }: Pick<Services, 'clock' | 'notificationScheduler'>,
  onError: () => void,
): (request: { accessEndMs: number; isForced?: boolean }) => Promise<void> {
  let queue = Promise.resolve();
  let lastPlanJson: string | undefined;

  async function applyPlan(accessEndMs: number, isForced: boolean): Promise<void> {
    const plan = planNotifications(records, accessEndMs, clock.getNow());
    const planJson = JSON.stringify(plan);
    if (!isForced && planJson === lastPlanJson) return;
    lastPlanJson = planJson;
    const hasPermission = await notificationScheduler.hasPermission();
    await notificationScheduler.replaceNotifications(hasPermission ? plan : [], messages.title);
  }

  return ({ accessEndMs, isForced = false }) => {
    queue = queue.then(() => applyPlan(accessEndMs, isForced)).catch(onError);
    return queue;
  };
}
