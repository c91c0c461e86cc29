import { Screen, Stack, Text, useLayout } from '@orbitling/ui';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { Illustration } from '../../components/Illustration';
import { ResultLayout } from '../../components/ResultLayout';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { ActionCard } from './components/ActionCard';
import { multiplayerMessages as messages } from './multiplayer.messages';

const PICTURE_SIZES = { compact: { width: 175, height: 125 }, regular: { width: 350, height: 250 } };

export function MultiplayerScreen({ navigation }: ScreenProps<'Multiplayer'>): ReactElement {
  const { isCompact, isStacked } = useLayout();
  return (
    <Screen width="page" glow="violet" header={<ScreenHeader title={messages.title} />}>
      <ResultLayout
        heading={
          <Stack align="center" gap="x1">
            <Illustration
              asset="states/play-together"
              style={isCompact ? PICTURE_SIZES.compact : PICTURE_SIZES.regular}
            />
            {!isStacked && (
              <Text variant={isCompact ? 'title' : 'display'} align="center">
                {messages.tagline}
              </Text>
            )}
            <Text color="reading" align="center">
              {messages.rules}
            </Text>
          </Stack>
        }
      >
        <ActionCard
          {...messages.modes.host}
          icon={BroadcastIcon}
          color="primary"
          onPress={() => navigation.navigate('HostSetup')}
        />
        <ActionCard
          {...messages.modes.join}
          icon={QrCodeIcon}
          color="information"
          onPress={() => navigation.navigate('JoinGame')}
        />
        <ActionCard
          {...messages.modes.oneDevice}
          icon={UsersThreeIcon}
          color="pink"
          onPress={() => navigation.navigate('OneDeviceSetup')}
        />
      </ResultLayout>
    </Screen>
  );
}
