import type { Size } from '@orbitling/ui';
import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

/** Points per drawing unit when a scene of `units` covers a canvas of `size`. */
export function getCoverScale(size: Size, units: Size): number {
  return Math.max(size.height / units.height, size.width / units.width);
}

/** Covers a canvas of `size` with a scene of `units`, aligned at the bottom. x is 0 at the center. */
export function SceneViewport({
  size,
  units,
  children,
}: {
  size: Size;
  units: Size;
  children: ReactNode;
}): ReactElement {
  const scale = getCoverScale(size, units);
  return (
    <Group transform={[{ translateX: size.width / 2 }, { translateY: size.height - units.height * scale }, { scale }]}>
      {children}
    </Group>
  );
}
