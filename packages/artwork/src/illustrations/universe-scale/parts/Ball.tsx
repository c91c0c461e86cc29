import type { ReactElement } from 'react';
import { Group } from '../../../parts/core/Group';
import { darkenColor, lightenColor } from '../../../parts/scenery/colors';

type BallProps = { x?: number; y?: number; radius: number; color: string };

/** A glossy sphere without a halo, for models made of many. */
export function Ball({ x, y, radius, color }: BallProps): ReactElement {
  return (
    <Group x={x} y={y} scale={radius / 10}>
      <circle r={10} fill={darkenColor(color, 0.3)} />
      <circle cx={-1} cy={-0.9} r={8.6} fill={color} />
      <circle cx={-3.8} cy={-3.8} r={2.2} fill={lightenColor(color, 0.55)} />
    </Group>
  );
}
