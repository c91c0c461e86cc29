import { colors, Screen, Text, useAnnouncement } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useStageScale } from '../useStageScale';
import { CenteredStage } from './CenteredStage';

export function WaitingView({ title, footer }: { title: string; footer?: ReactNode }): ReactElement {
  const scale = useStageScale();
  useAnnouncement(title);
  return (
    <Screen header={<ScreenHeader kind="close" />} footer={footer}>
      <CenteredStage>
        <Mascot pose="think" size={170 * scale} />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <ActivityIndicator aria-hidden size="large" color={colors.foreground.primary} />
      </CenteredStage>
    </Screen>
  );
}
