import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Point } from '../../constellations/constellations.types';

export const ORIGIN = { x: 0, y: 0 };

/** Moves the origin of `children` to `point`. */
export function SkyAnchor({ point, children }: { point: DerivedValue<Point>; children: ReactNode }): ReactElement {
  const transform = useDerivedValue(() => [{ translateX: point.get().x }, { translateY: point.get().y }]);
  return <Group transform={transform}>{children}</Group>;
}
