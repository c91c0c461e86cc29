import { colors } from '@orbitling/ui';
import { Group, Path, Skia } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getRangeFraction } from '../../../platform/interpolation.rules';
import { PROBES } from '../probes.repository';
import type { ProbeId } from '../spacecraft.types';
import { createJourney } from './journey.rules';
import type { MapLayout } from './map-layout.rules';

const OUTBOUND_IDS: readonly ProbeId[] = ['voyager-1', 'voyager-2', 'pioneer-10', 'pioneer-11', 'new-horizons'];
const OUTBOUND_PROBES = PROBES.filter(({ id }) => OUTBOUND_IDS.includes(id));
const TRAIL_WIDTH = 1.2;
const TRAIL_OPACITY = 0.55;
/** Points per map unit. The trails fade out before they would clutter the inner planets. */
const FADE_SCALES = { hidden: 0.12, shown: 0.04 };

/** The paths so far of the probes that are leaving the Solar System. They grow too slowly to follow `now`. */
export function OutboundTrails({ layout, now }: { layout: DerivedValue<MapLayout>; now: Date }): ReactElement {
  const [paths] = useState(() =>
    OUTBOUND_PROBES.map((probe) => Skia.Path.Polygon(createJourney(probe, now).samples, false)),
  );
  const transform = useDerivedValue(() => {
    const { sun, scale } = layout.get();
    return [{ translateX: sun.x }, { translateY: sun.y }, { scale }];
  });
  const strokeWidth = useDerivedValue(() => TRAIL_WIDTH / layout.get().scale);
  const opacity = useDerivedValue(
    () => TRAIL_OPACITY * getRangeFraction(layout.get().scale, FADE_SCALES.hidden, FADE_SCALES.shown),
  );
  return (
    <Group transform={transform} opacity={opacity}>
      {paths.map((path, index) => (
        <Path key={index} path={path} style="stroke" strokeWidth={strokeWidth} color={colors.foreground.primary} />
      ))}
    </Group>
  );
}
