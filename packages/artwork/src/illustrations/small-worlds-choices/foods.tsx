import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

export function Potato(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape
        path="M18 120C10 76 54 62 86 56S150 26 176 62 170 136 126 148 28 172 18 120Z"
        color="#D9A566"
        depth={10}
      >
        <path
          d="M52 104q5-5 11-2M120 74q6-3 11 1M104 122q5-4 11-1M148 100h2M78 84h2M66 134h2"
          fill="none"
          stroke="#96603F"
          strokeWidth={4}
        />
      </ShadedShape>
    </TileFrame>
  );
}

export function Banana(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape path="M18 128C80 140 136 110 148 42L164 40C204 130 110 200 20 144Z" color="#FFDD4D" depth={7}>
        <path d="M30 138C110 160 164 116 158 52" fill="none" stroke="#E8AE2E" strokeWidth={3} />
      </ShadedShape>
      <path d="M156 42 154 24M20 136h-3" fill="none" stroke="#8A5A3C" strokeWidth={13} />
    </TileFrame>
  );
}

export function Donut(): ReactElement {
  return (
    <TileFrame>
      <circle cx={100} cy={102} r={53} fill="none" stroke="#E0A060" strokeWidth={58} />
      <circle cx={99} cy={98} r={52} fill="none" stroke={PALETTE.pink} strokeWidth={44} />
      {createRange(12).map((index) => (
        <Group key={index} x={99} y={98} rotation={index * 30}>
          <path
            d={index % 2 === 0 ? 'M42 0l7 6' : 'M58 3l6-7'}
            stroke={index % 3 === 0 ? PALETTE.cyan : PALETTE.cream}
            strokeWidth={5}
          />
        </Group>
      ))}
    </TileFrame>
  );
}

export function Carrot(): ReactElement {
  return (
    <TileFrame>
      <path d="M134 64 138 20M134 64 168 30M134 64 180 62" fill="none" stroke={PALETTE.green} strokeWidth={14} />
      <ShadedShape
        path="M24 178C36 130 76 70 104 56 128 46 152 72 142 96 126 126 66 166 24 178Z"
        color={PALETTE.orange}
        depth={7}
      >
        <path d="M80 82 98 98M96 128 108 140M54 124 68 136" fill="none" stroke="#D9622E" strokeWidth={4} />
      </ShadedShape>
    </TileFrame>
  );
}
