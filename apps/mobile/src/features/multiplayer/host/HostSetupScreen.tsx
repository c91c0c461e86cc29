import { Button, Screen, useLayout } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateArtwork } from '../../../components/StateArtwork';
import type { ScreenProps } from '../../../platform/navigation.types';
import { MatchSettingsFields } from '../components/MatchSettingsFields';
import { HOSTED_QUESTION_COUNTS } from '../multiplayer.constants';
import { multiplayerMessages } from '../multiplayer.messages';
import type { MatchSettings } from '../multiplayer.types';
import { hostMessages as messages } from './host.messages';

export function HostSetupScreen({ navigation }: ScreenProps<'HostSetup'>): ReactElement {
  const { isUprightTablet } = useLayout();
  const [settings, setSettings] = useState<MatchSettings>({
    topic: 'mixed',
    questionCount: HOSTED_QUESTION_COUNTS.initial,
  });
  return (
    <Screen
      width={isUprightTablet ? 'page' : 'column'}
      header={<ScreenHeader title={multiplayerMessages.modes.host.title} />}
      footer={<Button label={messages.openLobby} onPress={() => navigation.replace('HostGame', settings)} />}
    >
      {isUprightTablet && <StateArtwork name="play-together" />}
      <MatchSettingsFields
        settings={settings}
        countLabel={multiplayerMessages.questions}
        countRange={HOSTED_QUESTION_COUNTS}
        onChange={setSettings}
      />
    </Screen>
  );
}
