import { colors } from '@orbitling/ui';
import { Group, Path, Points, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { ORIGIN } from '../../../platform/point.rules';
import { toScenePoint, type MapLayout } from './map-layout.rules';
import type { Journey, JourneyFrame } from './probe-map.types';

/** A trail of many laps is drawn thinner, so that its laps stay apart. */
const LONG_TRAIL_SAMPLE_COUNT = 700;
const STOP_DIAMETER = 7;

type JourneyTrailProps = {
  journey: Journey;
  layout: DerivedValue<MapLayout>;
  frame: DerivedValue<JourneyFrame | null>;
};

export function JourneyTrail({ journey, layout, frame }: JourneyTrailProps): ReactElement {
  const { samples, stops } = journey;
  const path = useMemo(() => Skia.Path.Polygon(samples, false), [samples]);
  const stopPoints = stops.flatMap(({ index }) => samples[index] ?? []);
  const totalLength = samples.at(-1)?.trailLength ?? 1;
  const trailWidth = samples.length > LONG_TRAIL_SAMPLE_COUNT ? 1.2 : 2.5;

  const transform = useDerivedValue(() => {
    const { sun, scale } = layout.get();
    const { x, y } = toScenePoint(frame.get()?.trailOrigin ?? ORIGIN, sun, scale);
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const strokeWidth = useDerivedValue(() => trailWidth / layout.get().scale);
  const stopDiameter = useDerivedValue(() => STOP_DIAMETER / layout.get().scale);
  const flownFraction = useDerivedValue(() => Math.min((frame.get()?.trailLength ?? 0) / totalLength, 1));

  return (
    <Group transform={transform} style="stroke" strokeCap="round" strokeJoin="round">
      <Path path={path} strokeWidth={strokeWidth} color={colors.foreground.violet} opacity={0.4} />
      <Path path={path} end={flownFraction} strokeWidth={strokeWidth} color={colors.foreground.primary} />
      <Points points={stopPoints} mode="points" strokeWidth={stopDiameter} color={colors.foreground.default} />
    </Group>
  );
}
