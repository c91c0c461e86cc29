import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { mixColors } from '../scenery/colors';

type WedgeCutawayProps = TransformProps & {
  /** Outermost first. */
  layers: { radius: number; color: string }[];
};

/** The two faces left by cutting a wedge from a sphere that is centered on the origin. */
export function WedgeCutaway({ layers, ...transform }: WedgeCutawayProps): ReactElement {
  return (
    <Group {...transform}>
      {layers.map(({ radius, color }) => (
        <g key={radius}>
          <path
            d={`M0 ${-radius}A${radius * 0.4} ${radius} 0 0 0 0 ${radius}Z`}
            fill={mixColors(color, '#A02058', 0.24)}
          />
          <path d={`M0 ${-radius}A${radius * 0.86} ${radius} 0 0 1 0 ${radius}Z`} fill={color} />
        </g>
      ))}
    </Group>
  );
}
