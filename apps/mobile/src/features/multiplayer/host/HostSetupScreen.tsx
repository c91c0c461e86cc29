import { Button, Screen } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { ScreenProps } from '../../../platform/navigation.types';
import { MatchSettingsFields } from '../components/MatchSettingsFields';
import { HOSTED_QUESTION_COUNTS } from '../multiplayer.constants';
import { multiplayerMessages } from '../multiplayer.messages';
import type { MatchSettings } from '../multiplayer.types';
import { hostMessages as messages } from './host.messages';

export function HostSetupScreen({ navigation }: ScreenProps<'HostSetup'>): ReactElement {
  const [settings, setSettings] = useState<MatchSettings>({
    topic: 'mixed',
    questionCount: HOSTED_QUESTION_COUNTS.initial,
  });
  return (
    <Screen
      header={<ScreenHeader title={multiplayerMessages.modes.host.title} />}
      footer={<Button label={messages.openLobby} onPress={() => navigation.replace('HostGame', settings)} />}
    >
      <MatchSettingsFields
        settings={settings}
        countLabel={multiplayerMessages.questions}
        countRange={HOSTED_QUESTION_COUNTS}
        onChange={setSettings}
      />
    </Screen>
  );
}
