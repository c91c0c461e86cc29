import { colors, PressableSurface, radii, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatLaunchDate } from '../launch-date.rules';
import type { Launch } from '../launches.types';
import { RocketThumbnail } from './RocketThumbnail';

type LaunchRowProps = { launch: Launch; onOpen: (launchId: string) => void };

export const LaunchRow = memo(function LaunchRow({ launch, onOpen }: LaunchRowProps): ReactElement {
  const { isCompact } = useLayout();
  return (
    <PressableSurface onPress={() => onOpen(launch.id)} style={styles.row}>
      <RocketThumbnail asset={launch.vehicleImageAsset} size={isCompact ? 48 : 72} />
      <Stack gap="x0_5" isFlexible>
        <Text variant="captionStrong" color="primary">
          {formatLaunchDate(launch)}
        </Text>
        <Text variant="bodyStrong">{launch.mission}</Text>
        <Text variant="caption" color="muted">
          {launch.vehicleName}
        </Text>
      </Stack>
      <CaretRightIcon size={18} weight="bold" color={colors.foreground.muted} />
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.x3, padding: spacing.x3, borderRadius: radii.card },
});
