import type { Size } from '@orbitling/ui';
import { useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GestureArea } from '../../../components/scene/GestureArea';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import { StarBackdrop } from '../../../components/scene/StarBackdrop';
import { useSceneDisc } from '../../../components/scene/useSceneDisc';
import { useSmoothedValue } from '../../../components/scene/useSmoothedValue';
import { interpolatePose } from '../moon-scene.rules';
import type { MoonDay } from '../moon.types';
import { MoonGlobe } from '../MoonGlobe';

type MoonSceneProps = {
  size: Size;
  days: readonly MoonDay[];
  dayIndex: SharedValue<number>;
  description: string;
  onPressMoon: () => void;
};

export function MoonScene({ size, days, dayIndex, description, onPressMoon }: MoonSceneProps): ReactElement {
  const { centerX, centerY, radius } = useSceneDisc(size);
  const poses = useMemo(() => days.map(({ pose }) => pose), [days]);
  const position = useSmoothedValue(dayIndex);
  const pose = useDerivedValue(() => interpolatePose(poses, position.get()));
  const view = useDerivedValue(() => ({ ...pose.get().facingPoint, roll: pose.get().roll, centerX, centerY, radius }));
  const subsolarPoint = useDerivedValue(() => pose.get().subsolarPoint);

  const tap = Gesture.Tap().onEnd(({ x, y }) => {
    if (Math.hypot(x - centerX, y - centerY) <= radius) scheduleOnRN(onPressMoon);
  });

  return (
    <GestureArea gesture={tap}>
      <SceneCanvas description={description}>
        <StarBackdrop {...size} />
        <MoonGlobe view={view} subsolarPoint={subsolarPoint} />
      </SceneCanvas>
    </GestureArea>
  );
}
