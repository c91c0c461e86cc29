import { colors } from '@orbitling/ui';
import { Circle, Group, Line, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Sprite } from '../../../components/scene/Sprite';
import { TranslatedGroup } from '../../../components/scene/TranslatedGroup';
import { ORIGIN, type Point } from '../../../platform/point.rules';
import type { Probe } from '../spacecraft.types';
import { PIN_DOT_SIZE, type MapLayout } from './map-layout.rules';
import { MapLabel } from './MapLabel';
import { BADGE_RADIUS } from './placement.rules';

type PinBadgeProps = { imageAsset: string; anchor: DerivedValue<Point>; center: DerivedValue<Point>; color: string };

/** A picture around `center`, with a line to `anchor`. */
export function PinBadge({ imageAsset, anchor, center, color }: PinBadgeProps): ReactElement {
  return (
    <>
      <Line p1={anchor} p2={center} strokeWidth={1.5} color={color} />
      <TranslatedGroup point={center}>
        <Circle c={ORIGIN} r={BADGE_RADIUS} color={color} />
        <Circle c={ORIGIN} r={BADGE_RADIUS - 1.5} color={colors.background.card} />
        <Sprite asset={imageAsset} width={BADGE_RADIUS * 1.5} />
      </TranslatedGroup>
    </>
  );
}

type ProbePinProps = { layout: DerivedValue<MapLayout>; index: number; probe: Probe; font: SkFont | null };

export function ProbePin({ layout, index, probe, font }: ProbePinProps): ReactElement {
  const pin = useDerivedValue(() => layout.get().pins[index]);
  const anchor = useDerivedValue(() => pin.get()?.anchor ?? ORIGIN);
  const center = useDerivedValue((): Point => pin.get() ?? ORIGIN);
  const labelBox = useDerivedValue(() => pin.get()?.label ?? null);
  const dotOpacity = useDerivedValue(() => (pin.get()?.hasDot ? 1 : 0));
  const badgeOpacity = useDerivedValue(() => (pin.get()?.isVisible ? 1 : 0));
  return (
    <>
      <Circle c={anchor} r={PIN_DOT_SIZE / 2} color={colors.foreground.cyan} opacity={dotOpacity} />
      <Group opacity={badgeOpacity}>
        <PinBadge imageAsset={probe.imageAsset} anchor={anchor} center={center} color={colors.foreground.cyan} />
        <MapLabel text={probe.shortName} box={labelBox} font={font} />
      </Group>
    </>
  );
}
