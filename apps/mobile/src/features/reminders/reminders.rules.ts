import { minutesInDay } from 'date-fns/constants';
import { toLocalDate, type LocalDate } from '../../platform/local-date.rules';

/** Reminders stop when the app has not been opened for this many days. */
const SCHEDULED_DAY_COUNT = 7;
/** Scheduling is asynchronous, and fails for a time that has passed meanwhile. */
const MINIMUM_LEAD_MS = 10_000;

type ReminderConditions = { minuteOfDay: number; lastActiveDate: LocalDate | null; accessEndMs: number };

/** The coming reminder times, without a day that is already done or a time at which the app is locked. */
export function getReminderTimes({ minuteOfDay, lastActiveDate, accessEndMs }: ReminderConditions, now: Date): Date[] {
  return Array.from(
    { length: SCHEDULED_DAY_COUNT },
    (_, dayOffset) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, 0, minuteOfDay),
  )
    .filter((time) => time.getTime() > now.getTime() + MINIMUM_LEAD_MS && time.getTime() < accessEndMs)
    .filter((time) => toLocalDate(time) !== lastActiveDate);
}

/** Wraps around midnight. */
export function shiftMinuteOfDay(minuteOfDay: number, offsetMinutes: number): number {
  return (minuteOfDay + offsetMinutes + minutesInDay) % minutesInDay;
}
