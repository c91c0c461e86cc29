import { colors } from '@orbitling/ui';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { getPhaseOutline } from './phase-outline.rules';

type PhaseIconProps = { cycleAngle: number; latitude: number; size: number };

export function PhaseIcon({ cycleAngle, latitude, size }: PhaseIconProps): ReactElement {
  const radius = size / 2;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      <Circle r={radius - 0.5} fill={colors.background.page} stroke={colors.background.selectedPressed} />
      <Path d={getPhaseOutline(cycleAngle, latitude, radius)} fill={colors.foreground.reading} />
    </Svg>
  );
}
