import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Rock } from '../../parts/scenery/terrain';

function Blossom({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0V-110" fill="none" stroke={PALETTE.green} strokeWidth={6} />
      <path d="M0-30Q2-62 26-64 26-36 0-30Z" fill={PALETTE.green} />
      <Group y={-114}>
        {createRange(6).map((index) => (
          <ellipse key={index} cx={18} rx={13} ry={10} transform={`rotate(${index * 60})`} fill={color} />
        ))}
        <circle r={11} fill={PALETTE.gold} />
      </Group>
    </Group>
  );
}

function Toadstool(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-12-56H12L18-8Q0 6-18-8Z" color={PALETTE.cream} />
      <ShadedShape path="M-50-54Q-44-102 0-102T50-54Q0-40-50-54Z" color={PALETTE.coral} depth={7} />
      <path d="M-26-70h.1M0-86h.1M22-68h.1" fill="none" stroke={PALETTE.white} strokeWidth={13} />
    </Group>
  );
}

export function Rocks(): ReactElement {
  return (
    <TileFrame>
      <Rock x={92} y={140} scale={3} color={PALETTE.metal} />
      <Rock x={150} y={164} scale={1.4} color={PALETTE.midMetal} />
      <Rock x={44} y={164} scale={1.1} />
    </TileFrame>
  );
}

export function Fish(): ReactElement {
  return (
    <TileFrame>
      <path d="M62 100L14 62Q28 100 14 138ZM84 66Q100 30 134 60ZM96 136Q104 166 128 140Z" fill={PALETTE.gold} />
      <ShadedShape path="M44 100C80 38 160 42 186 100 160 158 80 162 44 100Z" color={PALETTE.orange} depth={9} />
      <path d="M130 72Q116 100 130 128M100 80Q90 100 100 120" fill="none" stroke={PALETTE.cream} strokeWidth={6} />
      <circle cx={154} cy={90} r={10} fill={PALETTE.white} />
      <circle cx={156} cy={90} r={5.5} fill={PALETTE.navy} />
    </TileFrame>
  );
}

export function Flowers(): ReactElement {
  return (
    <TileFrame>
      <Blossom x={96} y={182} rotation={-28} scale={0.88} color={PALETTE.violet} />
      <Blossom x={104} y={182} rotation={28} scale={0.88} color={PALETTE.white} />
      <Blossom x={100} y={182} scale={1.12} color={PALETTE.pink} />
    </TileFrame>
  );
}

export function Mushrooms(): ReactElement {
  return (
    <TileFrame>
      <Toadstool x={82} y={172} scale={1.35} rotation={-4} />
      <Toadstool x={146} y={176} scale={0.72} rotation={10} />
    </TileFrame>
  );
}
