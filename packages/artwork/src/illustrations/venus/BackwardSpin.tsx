import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Venus } from '../../parts/bodies/Venus';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';

function Snail(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-30 0Q-12-10 14-10V-22a8 8 0 0 1 16 0V-10Q30 2 16 2Z" fill={PALETTE.green} />
      <path d="M19-28l-3-11M26-28l4-11" fill="none" stroke={PALETTE.green} strokeWidth={2.5} />
      <path d="M16-40h.1M30-40h.1" fill="none" stroke={PALETTE.white} strokeWidth={8} />
      <path d="M17-40h.1M31-40h.1" fill="none" stroke={PALETTE.navy} strokeWidth={3.5} />
      <path d="M22-20q3 3 6 0" fill="none" stroke={PALETTE.navy} strokeWidth={1.4} />
      <circle cx={-5} cy={-22} r={18} fill={PALETTE.pink} />
      <path d="M-5-22a3 3 0 0 1 6 0 7 7 0 0 1-14 0 11 11 0 0 1 20-6" fill="none" stroke="#B53F8F" strokeWidth={2.5} />
    </Group>
  );
}

export function BackwardSpin(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={76} tone="teal" />
      <path d="M112 200L80 348" fill="none" stroke={PALETTE.white} strokeWidth={3} opacity={0.6} />
      <Earth x={96} y={274} radius={66} tilt={12} />
      <Venus x={290} y={274} radius={63} />
      <Arrow from={{ x: 16, y: 280 }} to={{ x: 180, y: 280 }} bend={-28} color={PALETTE.cyan} width={8} />
      <Arrow from={{ x: 372, y: 280 }} to={{ x: 210, y: 280 }} bend={28} color={PALETTE.coral} width={8} />
      <Snail x={290} y={211} scale={1.25} isMirrored />
    </SceneFrame>
  );
}
