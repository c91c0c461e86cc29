import bundledSchedule from './data/bundled-schedule.json';
import { scheduleSchema } from './launches.schema';
import type { Schedule } from './launches.types';

/** Written by `npm run launches`. */
export const BUNDLED_SCHEDULE: Schedule = scheduleSchema.parse(bundledSchedule);
