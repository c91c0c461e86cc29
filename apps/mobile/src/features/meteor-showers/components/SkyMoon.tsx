import { colors } from '@orbitling/ui';
import { Circle, Path, RadialGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { projectDirection } from '../../../components/scene/sky-projection.rules';
import { TranslatedGroup } from '../../../components/scene/TranslatedGroup';
import { ORIGIN } from '../../../platform/point.rules';
import type { MoonPhase } from '../../moon/moon.types';
import { getPhaseOutline } from '../../moon/phase-outline.rules';
import type { ShowerView } from '../shower-sky.rules';

const MOON_RADIUS = 13;
const GLARE_RADIUS = 130;
const GLARE_COLORS = ['#DDE3FFB3', '#9FB0FF33', '#9FB0FF00'];
const GLARE_STOPS = [0, 0.35, 1];

type SkyMoonProps = { view: DerivedValue<ShowerView>; phase: MoonPhase; latitude: number };

export function SkyMoon({ view, phase, latitude }: SkyMoonProps): ReactElement {
  const point = useDerivedValue(() => projectDirection(view.get().moonDirection, view.get()));
  return (
    <TranslatedGroup point={point}>
      <Circle c={ORIGIN} r={GLARE_RADIUS} opacity={phase.illuminatedFraction}>
        <RadialGradient c={ORIGIN} r={GLARE_RADIUS} colors={GLARE_COLORS} positions={GLARE_STOPS} />
      </Circle>
      <Circle c={ORIGIN} r={MOON_RADIUS} color={colors.background.selected} opacity={0.6} />
      <Path path={getPhaseOutline(phase.cycleAngle, latitude, MOON_RADIUS)} color={colors.foreground.default} />
    </TranslatedGroup>
  );
}
