import { colors, Screen, Stack, Text, useAnnouncement } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { World } from '../surface-walk.types';

export function LoadingWorld({ world }: { world: World }): ReactElement {
  useAnnouncement(messages.loading);
  return (
    <Screen header={<ScreenHeader title={world.name} />}>
      <Stack isFlexible align="center" justify="center">
        <Illustration asset={`objects/${world.id}`} size={200} />
        <Text variant="title" align="center">
          {messages.loading}
        </Text>
        <ActivityIndicator aria-hidden size="large" color={colors.foreground.primary} />
      </Stack>
    </Screen>
  );
}
