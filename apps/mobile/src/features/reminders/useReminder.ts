import { useRecord, useRecords } from '../../platform/records/useRecords';
import { getReminderRecord, type Reminder } from './reminders.repository';
import { updateReminder } from './reminders.service';

type ReminderModel = Reminder & { onChangeTime: (minuteOfDay: number) => void };

export function useReminder(profileId: string): ReminderModel {
  const records = useRecords();
  const reminder = useRecord(getReminderRecord(profileId));
  return { ...reminder, onChangeTime: (minuteOfDay) => updateReminder(records, profileId, { minuteOfDay }) };
}
