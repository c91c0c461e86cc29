import { colors, radii, spacing } from '@orbitling/ui';
import { Group, Path, RoundedRect, Text, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Box } from '../../../components/scene/box.rules';
import { formatDistance, type UnitSystem } from '../../settings/units.rules';
import type { MapLayout } from './map-layout.rules';
import { KILOMETERS_PER_MAP_UNIT } from './map-projection.rules';

/** Lengths are in points. */
const BAR_WIDTH = 60;
const TICK_HEIGHT = 5;
const PADDING = spacing.x1_5;

type ScaleBarProps = { layout: DerivedValue<MapLayout>; box: Box; font: SkFont | null; unitSystem: UnitSystem };

export function ScaleBar({ layout, box: { x, y, width, height }, font, unitSystem }: ScaleBarProps): ReactElement {
  const text = useDerivedValue(() =>
    formatDistance(Number(((BAR_WIDTH / layout.get().scale) * KILOMETERS_PER_MAP_UNIT).toPrecision(2)), unitSystem),
  );
  const barTop = height - PADDING - TICK_HEIGHT;
  return (
    <Group transform={[{ translateX: x - width / 2 }, { translateY: y - height / 2 }]}>
      <RoundedRect x={0} y={0} width={width} height={height} r={radii.small} color={colors.background.label} />
      <Text x={PADDING} y={barTop - spacing.x1} text={text} font={font} color={colors.foreground.muted} />
      <Path
        path={`M${PADDING} ${barTop}v${TICK_HEIGHT}h${BAR_WIDTH}v${-TICK_HEIGHT}`}
        style="stroke"
        strokeWidth={1.5}
        color={colors.foreground.muted}
      />
    </Group>
  );
}
