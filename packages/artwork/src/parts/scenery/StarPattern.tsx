import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';

type StarPatternProps = TransformProps & {
  /** Each line joins its [x, y] stars in order. */
  lines: [number, number][][];
  starRadius?: number;
};

export function StarPattern({ lines, starRadius = 2.6, ...transform }: StarPatternProps): ReactElement {
  return (
    <Group {...transform}>
      {lines.map((line, index) => (
        <polyline
          key={index}
          points={line.join(' ')}
          fill="none"
          stroke={PALETTE.cyan}
          strokeWidth={starRadius * 0.5}
        />
      ))}
      {lines.flat().map(([x, y], index) => (
        <Group key={index} x={x} y={y}>
          <Glow radius={starRadius * 3.6} color={PALETTE.cyan} opacity={0.55} />
          <circle r={starRadius} fill={PALETTE.white} />
        </Group>
      ))}
    </Group>
  );
}
