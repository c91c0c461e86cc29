import { useFeedback, useIsReducedMotion } from '@orbitling/ui';
import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { getJumpSeconds } from './jump.rules';
import type { Walker } from './surface-walk.types';
import { isAirborne, startJump } from './walker.rules';

/** How long the comparison with Earth stays after the landing. */
const READING_SECONDS = 4;

export type Jump = {
  /** Counts the jumps since the comparison appeared. It is 0 while the comparison is hidden. */
  jumpCount: number;
  onJump: () => void;
};

/** With reduced motion the camera stays on the ground, and only the comparison appears. */
export function useJump(walker: SharedValue<Walker>, gravity: number): Jump {
  const playFeedback = useFeedback();
  const isReducedMotion = useIsReducedMotion();
  const [jumpCount, setJumpCount] = useState(0);

  useEffect(() => {
    if (jumpCount === 0) return;
    const timer = setTimeout(() => setJumpCount(0), (getJumpSeconds(gravity) + READING_SECONDS) * 1000);
    return () => clearTimeout(timer);
  }, [gravity, jumpCount]);

  function onJump(): void {
    if (isAirborne(walker.get())) return;
    playFeedback('select');
    setJumpCount((count) => count + 1);
    if (isReducedMotion) return;
    scheduleOnUI(() => {
      'worklet';
      walker.set(startJump(walker.get()));
    });
  }

  return { jumpCount, onJump };
}
