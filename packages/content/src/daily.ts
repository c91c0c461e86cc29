import { DAILY_FILES } from '../data';
import type { DailyContent } from './content.types';

/** The entries of one month, in date order. `month` is 1 to 12. */
export function getDailyEntries(month: number): readonly DailyContent[] {
  return DAILY_FILES[String(month).padStart(2, '0')]?.() ?? [];
}
