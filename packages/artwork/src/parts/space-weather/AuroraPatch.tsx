import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

/** Fades out at both ends, 400 wide and about 170 high. The origin is the left end of its lower edge. */
export function AuroraPatch(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient
        colors={[`${PALETTE.pink}00`, `${PALETTE.violet}66`, `${PALETTE.green}AA`, '#8CFFD0', `${PALETTE.green}00`]}
      >
        {createRange(78).map((index) => {
          const height = 130 + 24 * Math.sin(index * 1.3);
          const y = 22 * Math.sin(index / 7) - height;
          return (
            <rect
              key={index}
              x={index * 5}
              y={y}
              width={9}
              height={height}
              rx={4}
              opacity={0.6 * Math.sin((Math.PI * (index + 1)) / 79)}
            />
          );
        })}
      </Gradient>
    </Group>
  );
}
