import { Button, IconButton, Row, SegmentedControl, Sheet, Stack, Text, useAnnouncement } from '@orbitling/ui';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { formatMinuteOfDay, reminderMessages as messages, TIME_PRESETS } from '../reminders.messages';
import { shiftMinuteOfDay } from '../reminders.rules';
import { useReminder } from '../useReminder';

const STEPPERS = [
  { ...messages.hour, stepMinutes: 60 },
  { ...messages.minutes, stepMinutes: 5 },
];

/** Each change is saved at once. */
export function TimeSheet({ profileId, onClose }: { profileId: string; onClose: () => void }): ReactElement {
  const { minuteOfDay, onChangeTime } = useReminder(profileId);
  const time = formatMinuteOfDay(minuteOfDay);
  useAnnouncement(time);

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
      <SegmentedControl
        label={messages.timePresets}
        options={TIME_PRESETS}
        value={minuteOfDay}
        onChange={onChangeTime}
      />
      {STEPPERS.map(({ label, decrease, increase, stepMinutes }) => (
        <Row key={label}>
          <IconButton
            shape="square"
            icon={MinusIcon}
            label={decrease}
            onPress={() => onChangeTime(shiftMinuteOfDay(minuteOfDay, -stepMinutes))}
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
            onPress={() => onChangeTime(shiftMinuteOfDay(minuteOfDay, stepMinutes))}
          />
        </Row>
      ))}
    </Sheet>
  );
}
