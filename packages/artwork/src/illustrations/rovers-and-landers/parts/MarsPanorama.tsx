import type { ReactElement } from 'react';
import { createRandom, createRange } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';
import { Glow } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { Sky } from '../../../parts/core/sky';
import { ShadedShape } from '../../../parts/scenery/ShadedShape';
import { Hills, Rock } from '../../../parts/scenery/terrain';

const DAY_SKY_COLORS = ['#A8507A', '#F09A70', '#FFDDAA'];

export function MarsPanorama({
  horizonY,
  seed,
  skyColors = DAY_SKY_COLORS,
}: {
  horizonY: number;
  seed: number;
  skyColors?: string[];
}): ReactElement {
  const random = createRandom(seed);
  const sunY = 126 + seed * 2;
  const depth = 440 - horizonY;
  return (
    <g>
      <Sky colors={skyColors} height={horizonY + 10} />
      <Glow x={64} y={sunY} radius={90} color={PALETTE.cream} />
      <circle cx={64} cy={sunY} r={11} fill={PALETTE.white} />
      <Group x={200} y={horizonY} isMirrored={seed % 2 === 0}>
        <ShadedShape path="M-210 10-176-44H-128L-96-8H40L76-66H140L160-34H184L214 10Z" color="#DE8468" depth={14} />
      </Group>
      <Hills y={horizonY + 8} seed={seed} height={22} color="#E8824F" depth={depth} />
      <Hills y={horizonY + depth * 0.42} seed={seed + 1} height={24} color="#D4623F" />
      <Hills y={440} seed={seed + 2} height={28} color="#A8433C" depth={10} />
      {createRange(14).map((index) => (
        <Rock
          key={index}
          x={random() * 400}
          y={horizonY + 20 + (index / 14) * (depth - 20)}
          scale={0.12 + random() * 0.24}
          color="#9A4040"
        />
      ))}
    </g>
  );
}
