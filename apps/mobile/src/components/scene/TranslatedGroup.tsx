import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Point } from '../../platform/point.rules';

type TranslatedGroupProps = {
  point: Pick<DerivedValue<Point>, 'get'>;
  opacity?: DerivedValue<number>;
  children: ReactNode;
};

/** Moves the origin of `children` to `point`. */
export function TranslatedGroup({ point, opacity, children }: TranslatedGroupProps): ReactElement {
  const transform = useDerivedValue(() => [{ translateX: point.get().x }, { translateY: point.get().y }]);
  return (
    <Group transform={transform} opacity={opacity ?? 1}>
      {children}
    </Group>
  );
}
