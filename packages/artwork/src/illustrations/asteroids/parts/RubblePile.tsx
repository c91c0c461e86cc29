import type { ReactElement } from 'react';
import { Chunk } from '../../../parts/bodies/Chunk';
import { scatterPoints } from '../../../parts/bodies/shapes';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { PALETTE } from '../../../parts/core/palette';
import { darkenColor } from '../../../parts/scenery/colors';

const STONE_COLORS = ['#9C93B5', '#7E759E', '#B9AEC2'];

/** A heap of stones of radius 100 around the origin. */
export function RubblePile(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={88} fill="#4A3F78" />
      {scatterPoints(3, 110, 92)
        .reverse()
        .map(({ x, y, weight }, index) => (
          <Chunk
            key={index}
            x={x}
            y={y}
            seed={index}
            radius={9 + weight ** 2 * 14}
            color={darkenColor(STONE_COLORS[index % STONE_COLORS.length] ?? PALETTE.metal, Math.max(0, (x + y) / 280))}
          />
        ))}
    </Group>
  );
}
