import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

export type RemainingTime = { days: number; hours: number; minutes: number; seconds: number };

/** Every field is 0 once `target` has passed. */
export function getRemainingTime(target: Date, now: Date): RemainingTime {
  const totalSeconds = Math.max(0, Math.ceil((target.getTime() - now.getTime()) / 1000));
  return {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}
