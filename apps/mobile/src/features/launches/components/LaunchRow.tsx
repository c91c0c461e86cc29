import { colors, PressableSurface, radii, spacing, Text, useLayout, MediaRow } from '@orbitling/ui';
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
      <MediaRow
        leading={<RocketThumbnail asset={launch.vehicleImageAsset} size={isCompact ? 48 : 72} />}
        trailing={<CaretRightIcon size={18} weight="bold" color={colors.foreground.muted} />}
      >
        <Text variant="captionStrong" color="primary">
          {formatLaunchDate(launch)}
        </Text>
        <Text variant="bodyStrong">{launch.mission}</Text>
        <Text variant="caption" color="muted">
          {launch.vehicleName}
        </Text>
      </MediaRow>
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  row: { padding: spacing.x3, borderRadius: radii.card },
});
