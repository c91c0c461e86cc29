import { colors } from '@orbitling/ui';
import { Group, Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { getSmoothStep } from '../../../../platform/interpolation.rules';
import { FLIGHT_UNITS } from '../flight.constants';
import { getStreakPoints } from '../scenery.rules';
import type { FrameProps } from './frame-props.types';

/** Lines that rush past while the engines burn. */
export function SpeedStreaks({ frame }: FrameProps): ReactElement {
  const points = useDerivedValue(() => getStreakPoints(frame.get()));
  const transform = useDerivedValue(() => [{ translateY: FLIGHT_UNITS.height / 2 }, { rotate: frame.get().tilt }]);
  const opacity = useDerivedValue(() => 0.25 * frame.get().throttle * getSmoothStep(frame.get().altitude, 200, 1000));
  return (
    <Group transform={transform} opacity={opacity}>
      <Points
        points={points}
        mode="lines"
        style="stroke"
        strokeCap="round"
        strokeWidth={2}
        color={colors.foreground.default}
      />
    </Group>
  );
}
