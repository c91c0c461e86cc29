import { colors, spacing } from '@orbitling/ui';
import { Circle, Group, Path, Points, Skia, type SkFont } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { LABEL_HEIGHT } from '../../../components/scene/canvas-label.constants';
import { CanvasLabel, measureLabelWidth } from '../../../components/scene/CanvasLabel';
import { TranslatedGroup } from '../../../components/scene/TranslatedGroup';
import { clampValue } from '../../../platform/interpolation.rules';
import { ORIGIN } from '../../../platform/point.rules';
import { findNearbyStop } from './journey.rules';
import { PIN_LENGTH, toScenePoint, type MapLayout } from './map-layout.rules';
import type { Journey, JourneyFrame } from './probe-map.types';
import { BADGE_RADIUS, PinBadge } from './ProbePin';

/** The selected probe's pin points right, so that it stays clear of the controls above and below the map. */
export const JOURNEY_PIN_DIRECTION = 0;
/** A trail of many laps is drawn thinner, so that its laps stay apart. */
const LONG_TRAIL_SAMPLE_COUNT = 700;
const STOP_DIAMETER = 7;

type JourneyProps = { journey: Journey; layout: DerivedValue<MapLayout> };

export function JourneyTrail(props: JourneyProps & { frame: DerivedValue<JourneyFrame | null> }): ReactElement {
  const { journey, layout, frame } = props;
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

type StopLabelProps = {
  title: string;
  shownTitle: DerivedValue<string | undefined>;
  /** From the pin's center to the right edge of the scene. */
  availableWidth: DerivedValue<number>;
  font: SkFont | null;
};

function StopLabel({ title, shownTitle, availableWidth, font }: StopLabelProps): ReactElement {
  const halfWidth = measureLabelWidth(title, font) / 2 + spacing.x1;
  const opacity = useDerivedValue(() => (shownTitle.get() === title ? 1 : 0));
  const transform = useDerivedValue(() => [
    { translateX: clampValue(availableWidth.get() - halfWidth, -halfWidth, 0) },
  ]);
  return (
    <Group opacity={opacity} transform={transform}>
      <CanvasLabel text={title} font={font} top={-BADGE_RADIUS - LABEL_HEIGHT - spacing.x0_5} isSelected />
    </Group>
  );
}

type JourneyPinProps = JourneyProps & { position: DerivedValue<number>; sceneWidth: number; font: SkFont | null };

/** The probe, named after the stop that it is passing. */
export function JourneyPin({ journey, layout, position, sceneWidth, font }: JourneyPinProps): ReactElement {
  const anchor = useDerivedValue(() => layout.get().pins[0]?.anchor ?? layout.get().sun);
  const availableWidth = useDerivedValue(() => sceneWidth - anchor.get().x - PIN_LENGTH);
  const shownTitle = useDerivedValue(() => findNearbyStop(journey, position.get())?.title);
  return (
    <TranslatedGroup point={anchor}>
      <Circle c={ORIGIN} r={4.5} color={colors.foreground.primary} />
      <PinBadge
        imageAsset={journey.probe.imageAsset}
        direction={JOURNEY_PIN_DIRECTION}
        color={colors.foreground.primary}
      >
        {journey.stops.map(({ title }) => (
          <StopLabel key={title} title={title} shownTitle={shownTitle} availableWidth={availableWidth} font={font} />
        ))}
      </PinBadge>
    </TranslatedGroup>
  );
}
