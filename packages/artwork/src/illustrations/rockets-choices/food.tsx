import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { LIVERY } from '../../parts/rockets/livery';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

export function Waffle(): ReactElement {
  return (
    <TileFrame>
      <Group x={100} y={100} rotation={-12}>
        <rect x={-66} y={-62} width={136} height={136} rx={22} fill="#C9793F" />
        <rect x={-68} y={-68} width={136} height={136} rx={22} fill="#F7C26A" />
        {createRange(16).map((index) => (
          <rect
            key={index}
            x={(index % 4) * 30 - 55}
            y={Math.floor(index / 4) * 30 - 55}
            width={20}
            height={20}
            rx={4}
            fill="#D48A3E"
          />
        ))}
      </Group>
    </TileFrame>
  );
}

export function Watermelon(): ReactElement {
  return (
    <TileFrame>
      <Group x={96} y={66} rotation={-12}>
        <path d="M-84 0a84 84 0 0 0 168 0Z" fill="#2FB57E" />
        <path d="M-74 0a74 74 0 0 0 148 0Z" fill={PALETTE.cream} />
        <path d="M-68 0a68 68 0 0 0 136 0Z" fill={PALETTE.coral} />
        {createRange(5).map((index) => (
          <ellipse key={index} cy={44} rx={3.5} ry={6} fill={PALETTE.navy} transform={`rotate(${index * 30 - 60})`} />
        ))}
      </Group>
    </TileFrame>
  );
}

export function Pizza(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape path="M36 46Q100 16 164 46L100 184Z" color={PALETTE.gold}>
        <path d="M78 70h.1M126 74h.1M96 108h.1M106 146h.1" stroke={LIVERY.red} strokeWidth={25} />
      </ShadedShape>
      <path d="M38 44Q100 14 162 44" fill="none" stroke="#E09A52" strokeWidth={20} />
    </TileFrame>
  );
}
