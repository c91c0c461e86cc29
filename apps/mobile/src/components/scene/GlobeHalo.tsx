import { Circle, RadialGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { GlobeView } from './globe-projection.rules';

type GlobeHaloProps = {
  view: DerivedValue<GlobeView>;
  /** The halo's radius, in radii of the globe. */
  radiusRatio: number;
  colors: string[];
  stops: number[];
  opacity?: DerivedValue<number>;
};

/** A radial gradient behind a `TexturedGlobe`. */
export function GlobeHalo({ view, radiusRatio, colors, stops, opacity }: GlobeHaloProps): ReactElement {
  const center = useDerivedValue(() => ({ x: view.get().centerX, y: view.get().centerY }));
  const radius = useDerivedValue(() => view.get().radius * radiusRatio);
  return (
    <Circle c={center} r={radius} opacity={opacity ?? 1}>
      <RadialGradient c={center} r={radius} colors={colors} positions={stops} />
    </Circle>
  );
}
