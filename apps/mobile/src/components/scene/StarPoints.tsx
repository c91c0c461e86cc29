import { Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Point } from '../../platform/point.rules';

type StarPointsProps = { points: Point[]; diameter: number; color: string; opacity: number };

/** Stars of one size, as round dots in one draw call. */
export function StarPoints({ diameter, ...props }: StarPointsProps): ReactElement {
  return <Points {...props} mode="points" style="stroke" strokeCap="round" strokeWidth={diameter} />;
}
