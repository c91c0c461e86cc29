import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Asteroid } from './Asteroid';
import type { TailedBodyProps } from './Comet';

export function Meteor({ x, y, radius, tailLength = radius * 7, tailAngle = -40 }: TailedBodyProps): ReactElement {
  return (
    <Group x={x} y={y} scale={radius / 10} rotation={tailAngle}>
      <Glow radius={24} color={PALETTE.orange} />
      <g transform={`scale(${tailLength / radius / 7} 1)`}>
        <Gradient colors={[PALETTE.orange, '#FF6B6BDD', '#FF7EC822']} direction="horizontal">
          <path d="M0-14Q22-14 50-9L34-6Q54-5 72 0 54 4 38 5L54 9Q22 14 0 14Z" />
        </Gradient>
        <path d="M40-14h9M56-7h7M44 14h6M60 6h6" stroke={PALETTE.gold} strokeWidth={1.2} />
      </g>
      <circle r={14} fill={PALETTE.orange} />
      <path
        d="M0-12Q14-11 30-6L21-3 44 0 23 4 31 7Q14 11 0 12Z"
        transform={`scale(${tailLength / radius / 7} 1)`}
        fill={PALETTE.gold}
      />
      <circle r={12} fill="#FFEBA8" />
      <Asteroid radius={10.5} seed={6} color="#96676A" lightAngle={180} />
    </Group>
  );
}
