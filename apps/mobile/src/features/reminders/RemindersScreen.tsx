import { Callout, Screen, StateView, Text } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateArtwork } from '../../components/StateArtwork';
import type { ScreenProps } from '../../platform/navigation.types';
import { useIsLocked } from '../access/useEntitlement';
import { useExternalLinks } from '../parent-gate/useExternalLinks';
import { ReminderCard } from './components/ReminderCard';
import { TimeSheet } from './components/TimeSheet';
import { reminderMessages as messages } from './reminders.messages';
import { useReminders } from './useReminders';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const model = useReminders();
  const isLocked = useIsLocked();
  const { openSettings } = useExternalLinks();
  const [editedProfileId, setEditedProfileId] = useState<string | null>(null);
  const header = <ScreenHeader title={messages.title} />;
  const artwork = <StateArtwork name="reminder" />;

  if (model.profiles.length === 0) {
    return (
      <Screen header={header}>
        <StateView
          artwork={artwork}
          title={messages.emptyTitle}
          description={messages.emptyText}
          action={{ label: messages.createProfile, onPress: () => navigation.navigate('ProfileEditor') }}
        />
      </Screen>
    );
  }

  if (model.isDenied) {
    return (
      <Screen header={header}>
        <StateView
          artwork={artwork}
          title={messages.deniedTitle}
          description={messages.deniedText}
          action={{ label: commonMessages.openSettings, onPress: openSettings }}
          secondaryAction={{ label: messages.disableAll, onPress: model.onDisableAll }}
        />
      </Screen>
    );
  }

  return (
    <>
      <Screen header={header}>
        {artwork}
        <Text color="reading" align="center">
          {messages.introduction}
        </Text>
        {isLocked && <Callout title={messages.pausedTitle} text={messages.pausedText} />}
        {model.profiles.map((profile) => (
          <ReminderCard
            key={profile.id}
            profile={profile}
            onToggle={(isEnabled) => model.onToggle(profile.id, isEnabled)}
            onEditTime={() => setEditedProfileId(profile.id)}
          />
        ))}
      </Screen>
      {editedProfileId !== null && <TimeSheet profileId={editedProfileId} onClose={() => setEditedProfileId(null)} />}
    </>
  );
}
