import { colors, type Size } from '@orbitling/ui';
import { LinearGradient, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

const SHADE_COLORS = ['E6', '99', '00'].map((alpha) => `${colors.background.page}${alpha}`);

/** Darkens the top of the scene, so that the status bar and the ruler show over any picture. */
export function TopShade({ width, height }: Size): ReactElement {
  return (
    <Rect width={width} height={height}>
      <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height }} colors={SHADE_COLORS} />
    </Rect>
  );
}
