import { colors } from '@orbitling/ui';
import { Circle, DashPathEffect, Group, LinearGradient, Path, RadialGradient, Text } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { useLabelFont } from '../../../components/scene/CanvasLabel';
import { projectDirection } from '../../../components/scene/sky-projection.rules';
import { measureTextWidth } from '../../../components/scene/text-metrics';
import { TranslatedGroup } from '../../../components/scene/TranslatedGroup';
import { ORIGIN, type Point } from '../../../platform/point.rules';
import { getConstellation } from '../../constellations/catalog.rules';
import { meteorShowersMessages as messages } from '../meteor-showers.messages';
import type { Shower } from '../meteor-showers.types';
import { getAnimatedStreak, getStreak, MAX_STREAK_COUNT } from '../meteor-streaks.rules';
import { toDirection, type ShowerView } from '../shower-sky.rules';

const RING_RADIUS = 15;
const LABEL_DISTANCE = RING_RADIUS + 7;
const GLOW_RADIUS = 70;
const GLOW_COLORS = ['#9B7BFF66', '#9B7BFF00'];

/** A streak is drawn with its head at the origin and its tail at x = −100. */
const STREAK_TAIL = { x: -100, y: 0 };
const STREAK_CORE_PATH = 'M-100 0L-3 -1.7Q2 0 -3 1.7Z';
const STREAK_GLOW_PATH = 'M-100 0L-5 -5Q9 0 -5 5Z';
const STREAK_TINTS = [colors.foreground.cyan, colors.foreground.primary, colors.foreground.pink];
const STREAK_INDEXES = Array.from({ length: MAX_STREAK_COUNT }, (_, index) => index);
const STILL_PROGRESS = 0.6;

type RadiantProps = {
  view: DerivedValue<ShowerView>;
  shower: Shower;
  streakCount: DerivedValue<number>;
  /** `null` holds every streak still, as in a long exposure. */
  seconds: SharedValue<number> | null;
};

function MeteorStreak({ view, shower, streakCount, seconds, index }: RadiantProps & { index: number }): ReactElement {
  const { speedKmPerSecond } = shower;
  const streak = useDerivedValue(() =>
    seconds ? getAnimatedStreak(index, seconds.get(), speedKmPerSecond) : getStreak(index + 1, STILL_PROGRESS),
  );
  const opacity = useDerivedValue(() => (index < streakCount.get() ? streak.get().opacity : 0));
  const transform = useDerivedValue(() => {
    const { angle, headDistance, length } = streak.get();
    const reach = Math.min(view.get().center.x * 1.1, view.get().center.y);
    return [{ rotate: angle }, { translateX: headDistance * reach }, { scaleX: (length * reach) / -STREAK_TAIL.x }];
  });

  return (
    <Group transform={transform} opacity={opacity}>
      <Path path={STREAK_GLOW_PATH} opacity={0.2} />
      <Path path={STREAK_CORE_PATH} />
    </Group>
  );
}

/** The streaks of one tint share a gradient, because Skia builds each gradient again on every frame. */
function MeteorStreaks(props: RadiantProps): ReactElement[] {
  return STREAK_TINTS.map((tint, tintIndex) => (
    <Group key={tint}>
      <LinearGradient start={STREAK_TAIL} end={ORIGIN} colors={[`${tint}00`, `${tint}CC`, colors.foreground.default]} />
      {STREAK_INDEXES.filter((index) => index % STREAK_TINTS.length === tintIndex).map((index) => (
        <MeteorStreak key={index} {...props} index={index} />
      ))}
    </Group>
  ));
}

/** `topInset` is the height of the controls that cover the top of the scene. */
type LabelProps = { labelScale: number; topInset: number };

/** Above the ring, or under it where the floating controls would cover it. */
function RadiantLabel({
  shower,
  point,
  labelScale,
  topInset,
}: LabelProps & { shower: Shower; point: DerivedValue<Point> }): ReactElement {
  const font = useLabelFont(labelScale);
  const text = messages.radiant(getConstellation(shower.constellationId).name);
  const farEdgeDistance = LABEL_DISTANCE + (font?.getSize() ?? 0);
  const y = useDerivedValue(() => (point.get().y - farEdgeDistance < topInset ? farEdgeDistance : -LABEL_DISTANCE));
  const label = { text, font, x: font ? -measureTextWidth(text, font) / 2 : 0, y };
  return (
    <>
      <Text {...label} style="stroke" strokeWidth={4} strokeJoin="round" color={colors.background.card} />
      <Text {...label} color={colors.foreground.primary} />
    </>
  );
}

export function Radiant({ labelScale, topInset, ...props }: RadiantProps & LabelProps): ReactElement {
  const { view, shower, streakCount } = props;
  const direction = toDirection(shower);
  const point = useDerivedValue(() => projectDirection(direction, view.get()));
  const opacity = useDerivedValue(() => (streakCount.get() > 0 ? 1 : 0));
  return (
    <Group opacity={opacity}>
      <TranslatedGroup point={point}>
        <Circle c={ORIGIN} r={GLOW_RADIUS}>
          <RadialGradient c={ORIGIN} r={GLOW_RADIUS} colors={GLOW_COLORS} />
        </Circle>
        <MeteorStreaks {...props} />
        <Circle
          c={ORIGIN}
          r={RING_RADIUS}
          style="stroke"
          strokeWidth={2}
          strokeCap="round"
          color={colors.foreground.primary}
        >
          <DashPathEffect intervals={[3, 4.85]} />
        </Circle>
        <RadiantLabel shower={shower} point={point} labelScale={labelScale} topInset={topInset} />
      </TranslatedGroup>
    </Group>
  );
}
