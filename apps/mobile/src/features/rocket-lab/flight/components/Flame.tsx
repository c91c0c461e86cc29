import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Sprite } from '../../../../components/scene/Sprite';
import type { FrameProps } from './frame-props.types';

/** A flickering flame that points down from the origin. A `size` of 1 fits nozzles that are 40 units wide. */
export function Flame({ frame, size }: FrameProps & { size: DerivedValue<number> }): ReactElement {
  const transform = useDerivedValue(() => {
    const { sceneSeconds } = frame.get();
    const flicker = 0.06 * Math.sin(sceneSeconds * 41) + 0.04 * Math.sin(sceneSeconds * 67);
    return [{ scale: size.get() }, { scaleY: 1 + flicker }];
  });
  return (
    <Group transform={transform}>
      <Sprite asset="rocket-lab/flame" y={68} width={160} height={240} />
    </Group>
  );
}
