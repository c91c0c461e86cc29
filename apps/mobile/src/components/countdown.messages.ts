import { formatCount } from '../platform/number-format.rules';
import type { RemainingTime } from './countdown.rules';

export const countdownMessages = {
  units: { days: 'days', hours: 'hours', minutes: 'min', seconds: 'sec' },
  formatRemaining: ({ days, hours, minutes }: RemainingTime): string =>
    `${formatCount(days, 'day')}, ${formatCount(hours, 'hour')} and ${formatCount(minutes, 'minute')} to go`,
};
