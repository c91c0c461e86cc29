import type { Size } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { GestureArea } from '../../../components/scene/GestureArea';
import { getFocalLength } from '../scene/camera.rules';
import type { WalkerValues } from '../useWalker';
import { turnWalker } from '../walker.rules';

/** The view turns this much faster than the finger moves, so that one swipe covers a useful angle. */
const TURN_GAIN = 1.5;

type LookAreaProps = Pick<WalkerValues, 'walker' | 'pressedKeys'> & { size: Size; children: ReactNode };

/** Drags the view. A touch also releases every key, because the keyboard can lose a release. */
export function LookArea({ size, walker, pressedKeys, children }: LookAreaProps): ReactElement {
  const focalLength = getFocalLength(size);
  const drag = Gesture.Pan()
    .minDistance(2)
    .onBegin(() => pressedKeys.set([]))
    .onChange(({ changeX, changeY }) =>
      walker.set(turnWalker(walker.get(), (-TURN_GAIN * changeX) / focalLength, changeY / focalLength)),
    );
  return <GestureArea gesture={drag}>{children}</GestureArea>;
}
