import { Button, IconButton, Row, SegmentedControl, Sheet, Stack, Text, useAnnouncement } from '@orbitling/ui';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { useRecord, useRecords } from '../../../platform/records/useRecords';
import { formatMinuteOfDay, reminderMessages as messages, TIME_PRESETS } from '../reminders.messages';
import { getReminderRecord } from '../reminders.repository';
import { shiftMinuteOfDay } from '../reminders.rules';
import { updateReminder } from '../reminders.service';

const STEPPERS = [
  { ...messages.hour, stepMinutes: 60 },
  { ...messages.minutes, stepMinutes: 5 },
];

/** Each change is saved at once. */
export function TimeSheet({ profileId, onClose }: { profileId: string; onClose: () => void }): ReactElement {
  const records = useRecords();
  const { minuteOfDay } = useRecord(getReminderRecord(profileId));
  const time = formatMinuteOfDay(minuteOfDay);
  useAnnouncement(time);

  function setTime(nextMinuteOfDay: number): void {
    updateReminder(records, profileId, { minuteOfDay: nextMinuteOfDay });
  }

  return (
    <Sheet
      title={messages.timeTitle}
      closeLabel={commonMessages.close}
      onClose={onClose}
      footer={<Button label={commonMessages.done} onPress={onClose} />}
    >
      <Text variant="display" color="primary" align="center">
        {time}
      </Text>
      <SegmentedControl label={messages.timePresets} options={TIME_PRESETS} value={minuteOfDay} onChange={setTime} />
      {STEPPERS.map(({ label, decrease, increase, stepMinutes }) => (
        <Row key={label}>
          <IconButton
            shape="square"
            icon={MinusIcon}
            label={decrease}
            onPress={() => setTime(shiftMinuteOfDay(minuteOfDay, -stepMinutes))}
          />
          <Stack isFlexible>
            <Text variant="bodyStrong" align="center">
              {label}
            </Text>
          </Stack>
          <IconButton
            shape="square"
            icon={PlusIcon}
            label={increase}
            onPress={() => setTime(shiftMinuteOfDay(minuteOfDay, stepMinutes))}
          />
        </Row>
      ))}
    </Sheet>
  );
}
