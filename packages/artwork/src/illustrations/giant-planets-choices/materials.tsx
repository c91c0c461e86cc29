import type { ReactElement } from 'react';
import { Swirl } from '../../parts/bodies/Swirl';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const INGOT_POSITIONS = [
  { x: 56, y: 136 },
  { x: 144, y: 136 },
  { x: 100, y: 88 },
];

export function Ice(): ReactElement {
  return (
    <TileFrame>
      <ellipse cx={100} cy={162} rx={86} ry={20} fill={PALETTE.sky} fillOpacity={0.45} />
      <path d="M100 24 166 56 100 90 34 56Z" fill="#F0FBFF" />
      <path d="M34 56 100 90V172L34 136Z" fill="#B5E8FF" />
      <path d="M166 56 100 90V172L166 136Z" fill="#74BDF2" />
      <path d="M48 82V112M62 90V102" fill="none" stroke={PALETTE.white} strokeWidth={6} />
      <Sparkle x={168} y={32} radius={14} />
    </TileFrame>
  );
}

export function Gold(): ReactElement {
  return (
    <TileFrame>
      {INGOT_POSITIONS.map((position) => (
        <Group key={position.x} {...position}>
          <ShadedShape path="M-30-24H30L43 24H-43Z" color={PALETTE.gold} depth={7}>
            <path d="M-30-24H30L33-12H-33Z" fill="#FFEBA8" />
          </ShadedShape>
        </Group>
      ))}
      <Sparkle x={150} y={56} radius={16} />
    </TileFrame>
  );
}

export function Fire(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape
        path="M98 14C140 44 130 70 140 86L154 64C186 130 156 184 100 184S16 134 50 74L62 96C62 60 98 54 98 14Z"
        color="#FF7040"
        depth={8}
      />
      <path d="M100 84C110 116 136 124 132 152 126 190 68 190 68 148 68 122 96 114 100 84Z" fill={PALETTE.gold} />
    </TileFrame>
  );
}

export function Wood(): ReactElement {
  return (
    <TileFrame>
      <Group x={100} y={104} rotation={-20}>
        <ShadedShape path="M-56-38H6L20-60 40-52 34-38H60C90-38 90 38 60 38H-56Z" color="#B56A45" depth={8}>
          <path d="M-10-16H54M0 4H30M-14 20H50" fill="none" stroke="#7E4238" strokeWidth={4} />
        </ShadedShape>
        <ellipse cx={-56} rx={27} ry={38} fill="#F6D09A" />
        <Swirl x={-56} rotation={90} color="#C98555" />
      </Group>
    </TileFrame>
  );
}
