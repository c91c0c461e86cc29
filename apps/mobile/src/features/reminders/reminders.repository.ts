import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod/v3';
import type { RecordDefinition } from '../../platform/records/record.types';
import { getProfileKey } from '../profiles/profile-key.rules';

const reminderSchema = z.object({
  isEnabled: z.boolean(),
  /** Minutes after local midnight. */
  minuteOfDay: z.number().int().min(0).lt(minutesInDay),
});

export type Reminder = z.infer<typeof reminderSchema>;

const INITIAL_REMINDER: Reminder = { isEnabled: false, minuteOfDay: 17 * 60 };

export function getReminderRecord(profileId: string): RecordDefinition<Reminder> {
  return { key: getProfileKey(profileId, 'reminder'), schema: reminderSchema, initialValue: INITIAL_REMINDER };
}
