import { colors } from '@orbitling/ui';
import { Circle, Group, Line, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { LABEL_HEIGHT } from '../../../components/scene/canvas-label.constants';
import { CanvasLabel } from '../../../components/scene/CanvasLabel';
import { Sprite } from '../../../components/scene/Sprite';
import { TranslatedGroup } from '../../../components/scene/TranslatedGroup';
import { getPolarPoint, ORIGIN } from '../../../platform/point.rules';
import type { Probe } from '../spacecraft.types';
import { getPinLabelOffset, PIN_LENGTH, type MapLayout } from './map-layout.rules';

export const BADGE_RADIUS = 21;

type PinBadgeProps = { imageAsset: string; direction: number; color: string; children?: ReactNode };

/** A picture at the end of a line from the origin. `children` are drawn around the picture's center. */
export function PinBadge({ imageAsset, direction, color, children }: PinBadgeProps): ReactElement {
  const center = getPolarPoint(ORIGIN, PIN_LENGTH, direction);
  return (
    <>
      <Line p1={ORIGIN} p2={center} strokeWidth={1.5} color={color} />
      <Group transform={[{ translateX: center.x }, { translateY: center.y }]}>
        <Circle c={ORIGIN} r={BADGE_RADIUS} color={color} />
        <Circle c={ORIGIN} r={BADGE_RADIUS - 1.5} color={colors.background.card} />
        <Sprite asset={imageAsset} width={BADGE_RADIUS * 1.5} />
        {children}
      </Group>
    </>
  );
}

type ProbePinProps = {
  layout: DerivedValue<MapLayout>;
  index: number;
  probe: Probe;
  direction: number;
  font: SkFont | null;
};

export function ProbePin({ layout, index, probe, direction, font }: ProbePinProps): ReactElement {
  const anchor = useDerivedValue(() => layout.get().pins[index]?.anchor ?? layout.get().sun);
  const dotOpacity = useDerivedValue((): number => (layout.get().pins[index]?.hasDot ? 1 : 0));
  const badgeOpacity = useDerivedValue(() => (layout.get().pins[index]?.isVisible ? 1 : 0));
  return (
    <TranslatedGroup point={anchor} opacity={dotOpacity}>
      <Circle c={ORIGIN} r={3.5} color={colors.foreground.cyan} />
      <Group opacity={badgeOpacity}>
        <PinBadge imageAsset={probe.imageAsset} direction={direction} color={colors.foreground.cyan}>
          <CanvasLabel text={probe.shortName} font={font} top={getPinLabelOffset(direction) - LABEL_HEIGHT / 2} />
        </PinBadge>
      </Group>
    </TranslatedGroup>
  );
}
