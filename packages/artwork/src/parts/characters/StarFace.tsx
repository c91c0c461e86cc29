import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

/** Drawn for a star of radius 40 around the origin. */
export function StarFace({ isSurprised, ...transform }: TransformProps & { isSurprised?: boolean }): ReactElement {
  return (
    <Group {...transform}>
      {[-13, 13].map((x) => (
        <g key={x}>
          <ellipse cx={x} cy={-5} rx={4} ry={5.5} fill={PALETTE.shadow} />
          <circle cx={x - 1} cy={-7} r={1.5} fill={PALETTE.white} />
          <ellipse cx={x * 1.8} cy={6} rx={6} ry={4} fill={PALETTE.pink} opacity={0.7} />
        </g>
      ))}
      {isSurprised ? (
        <ellipse cy={12} rx={5} ry={7} fill={PALETTE.shadow} />
      ) : (
        <path d="M-9 7H9A9 9 0 0 1-9 7Z" fill={PALETTE.shadow} />
      )}
    </Group>
  );
}
