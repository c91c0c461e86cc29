import { colors, Screen, Stack, Text, useAnnouncement } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function WaitingView({ title, footer }: { title: string; footer?: ReactNode }): ReactElement {
  useAnnouncement(title);
  return (
    <Screen header={<ScreenHeader kind="close" />} footer={footer}>
      <Stack align="center" justify="center" isFlexible>
        <Mascot pose="think" size={170} />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <ActivityIndicator aria-hidden size="large" color={colors.foreground.primary} />
      </Stack>
    </Screen>
  );
}
