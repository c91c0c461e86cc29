import { secondsInHour } from 'date-fns/constants';
import { formatQuantity } from '../../features/settings/units.rules';
import { formatCount } from '../../platform/number-format.rules';

/** "1 second", "91 minutes", "6 hours", "1 day". */
export function formatDuration(seconds: number): string {
  'worklet';
  const hours = seconds / secondsInHour;
  if (seconds < 60) return formatCount(seconds, 'second');
  if (hours < 2) return formatCount(seconds / 60, 'minute');
  return Math.round(hours) === 24 ? '1 day' : `${formatQuantity(hours)} hours`;
}

/** "5 sec", "12 min 30 sec", "24 hr 3 min". */
export function formatExactDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  const wholeMinutes = Math.floor(wholeSeconds / 60);
  if (wholeMinutes === 0) return `${wholeSeconds} sec`;
  if (wholeMinutes < 60) return `${wholeMinutes} min ${wholeSeconds % 60} sec`;
  return `${Math.floor(wholeMinutes / 60)} hr ${wholeMinutes % 60} min`;
}
