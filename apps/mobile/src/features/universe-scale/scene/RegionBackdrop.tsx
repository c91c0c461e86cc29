import { colors } from '@orbitling/ui';
import { Fill, interpolateColors, RadialGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { REGIONS } from '../catalog.rules';
import type { Viewport } from '../universe-scale.types';

/** A region's color is purest this many powers of ten past its start. */
const COLOR_ZOOM_OFFSET = 1.2;

const COLOR_ZOOMS = REGIONS.map(({ minimumExponent }) => minimumExponent + COLOR_ZOOM_OFFSET);
const REGION_COLORS = REGIONS.map(({ color }) => color);
const VIGNETTE_COLORS = [`${colors.background.page}00`, `${colors.background.page}33`, `${colors.background.page}CC`];

export function RegionBackdrop({ zoom, viewport }: { zoom: SharedValue<number>; viewport: Viewport }): ReactElement {
  const color = useDerivedValue(() => interpolateColors(zoom.get(), COLOR_ZOOMS, REGION_COLORS));
  return (
    <>
      <Fill color={color} />
      <Fill>
        <RadialGradient
          c={viewport.center}
          r={Math.hypot(viewport.center.x, viewport.center.y)}
          colors={VIGNETTE_COLORS}
        />
      </Fill>
    </>
  );
}
