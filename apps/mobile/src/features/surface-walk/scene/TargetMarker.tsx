import { colors } from '@orbitling/ui';
import { Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { HeightMap, SurfaceObject } from '../surface-walk.types';
import { getSpriteBounds, type Camera } from './camera.rules';

const PIN_PATH = 'M0 0C-5-7-12-13-12-21A12 12 0 0 1 12-21C12-13 5-7 0 0Z';

type TargetMarkerProps = { target: SurfaceObject; camera: DerivedValue<Camera>; heightMap: HeightMap; scale: number };

/** A pin above `target`, which also shows while a hill hides it. */
export function TargetMarker({ target, camera, heightMap, scale }: TargetMarkerProps): ReactElement {
  const transform = useDerivedValue(() => {
    const [left, top, side] = getSpriteBounds(camera.get(), heightMap, target);
    return [{ translateX: left + side / 2 }, { translateY: top }, { scale }];
  });
  return (
    <Group transform={transform}>
      <Path path={PIN_PATH} color={colors.background.raised} style="stroke" strokeWidth={4} strokeJoin="round" />
      <Path path={PIN_PATH} color={colors.background.primary} />
      <Circle cx={0} cy={-21} r={4.5} color={colors.background.raised} />
    </Group>
  );
}
