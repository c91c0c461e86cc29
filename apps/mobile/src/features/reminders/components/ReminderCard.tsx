import { ListGroup, ListRow, SwitchRow } from '@orbitling/ui';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { Avatar } from '../../profiles/Avatar';
import { getDisplayName } from '../../profiles/profiles.messages';
import type { Profile } from '../../profiles/profiles.schema';
import { reminderMessages as messages } from '../reminders.messages';
import { useReminder } from '../useReminder';

type ReminderCardProps = { profile: Profile; onToggle: (isEnabled: boolean) => void; onEditTime: () => void };

export function ReminderCard({ profile, onToggle, onEditTime }: ReminderCardProps): ReactElement {
  const { isEnabled, minuteOfDay } = useReminder(profile.id);
  const name = getDisplayName(profile.name);
  return (
    <ListGroup>
      <SwitchRow
        leading={<Avatar avatarId={profile.avatarId} size={48} />}
        title={name}
        detail={isEnabled ? messages.everyDay(minuteOfDay) : messages.off}
        isOn={isEnabled}
        onChange={onToggle}
      />
      {isEnabled && <ListRow icon={ClockIcon} title={messages.changeTime(name)} onPress={onEditTime} />}
    </ListGroup>
  );
}
