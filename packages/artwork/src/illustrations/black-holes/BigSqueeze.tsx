import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { BlackHole } from '../../parts/deep-sky/BlackHole';
import { Arrow } from '../../parts/diagram/Arrow';
import { Interior } from '../../parts/scenery/Interior';

function Clamp(): ReactElement {
  return (
    <g>
      <path fill="none" d="M140 164H52Q30 164 30 188V338Q30 360 52 360H140" stroke="#D9454F" strokeWidth={24} />
      <path fill="none" d="M130 158H52Q24 158 24 188V330" stroke="#FF8A8A" strokeWidth={4} />
      <path d="M140 130V204" stroke={PALETTE.metal} strokeWidth={15} />
      <path d="M140 134V204" stroke="#6A72B8" strokeWidth={17} strokeDasharray="2 6" strokeLinecap="butt" />
      <rect x={120} y={150} width={40} height={28} rx={7} fill="#D9454F" />
      <path d="M100 128H180" stroke={PALETTE.gold} strokeWidth={9} />
      <g transform="translate(140 276) scale(1.14 0.9)">
        <Earth radius={70} />
      </g>
      <path d="M106 210H174M106 342H174" stroke={PALETTE.lightMetal} strokeWidth={13} />
      <path fill="none" d="M206 216l12-12M220 234l16-7M208 334l12 10" stroke={PALETTE.cream} strokeWidth={4} />
    </g>
  );
}

function Marble({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <ellipse cx={3} cy={12} rx={13} ry={4} fill={PALETTE.shadow} opacity={0.3} />
      <Sphere radius={12} color={color}>
        <path fill="none" d="M-90 40Q-20-80 10 0T90-40" stroke={PALETTE.white} strokeWidth={30} />
      </Sphere>
    </Group>
  );
}

function Pegboard(): ReactElement {
  return (
    <g>
      {createRange(12).map((index) => (
        <path
          key={index}
          d={`M20 ${18 + index * 28}H400`}
          stroke={PALETTE.navy}
          strokeWidth={4}
          strokeDasharray="0 30"
          opacity={0.25}
        />
      ))}
    </g>
  );
}

export function BigSqueeze(): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#14608A', '#3FBDB5']} floorColor="#F0B070" floorY={352} />
      <Pegboard />
      <Clamp />
      <Arrow from={{ x: 238, y: 268 }} to={{ x: 314, y: 340 }} bend={28} color={PALETTE.gold} width={6} />
      <BlackHole x={316} y={368} radius={13} hasDisk={false} />
      <Marble x={266} y={372} color={PALETTE.coral} />
      <Marble x={366} y={370} color={PALETTE.blue} />
      <Marble x={220} y={406} color={PALETTE.green} />
    </SceneFrame>
  );
}
