import { colors } from '@orbitling/ui';
import { LinearGradient, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

const DEFAULT_HEIGHT = 130;
const GRADIENT_COLORS = [colors.background.label, `${colors.background.page}00`];

/** Keeps the status bar readable over a zoomed scene. */
export function StatusBarScrim({ width, height = DEFAULT_HEIGHT }: { width: number; height?: number }): ReactElement {
  return (
    <Rect width={width} height={height}>
      <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height }} colors={GRADIENT_COLORS} />
    </Rect>
  );
}
