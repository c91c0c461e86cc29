import { useOscillation } from '@orbitling/ui';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Illustration } from './Illustration';

const HOVER_PERIOD_MS = 3200;
const HOVER_HEIGHT_FRACTION = 0.04;

export type MascotPose = 'wave' | 'cheer' | 'think' | 'sleep' | 'puzzled' | 'read';

/** Tycho, hovering gently. */
export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactElement {
  const hover = useOscillation(HOVER_PERIOD_MS);
  const hoverStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -hover.get() * size * HOVER_HEIGHT_FRACTION }],
  }));
  return (
    <Animated.View style={hoverStyle}>
      <Illustration asset={`mascot/${pose}`} size={size} />
    </Animated.View>
  );
}
