import type { ReactElement } from 'react';
import { getBlobPath } from '../../parts/bodies/shapes';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space, Starfield } from '../../parts/core/sky';
import { Nebula } from '../../parts/deep-sky/Nebula';
import { Star } from '../../parts/deep-sky/Star';
import { lightenColor } from '../../parts/scenery/colors';

const DUST_LAYERS = [
  { y: 322, color: '#FFAE57' },
  { y: 360, color: '#EE7460' },
  { y: 398, color: '#B04580' },
  { y: 440, color: '#5A237F' },
];

function DustBank({ y, color }: { y: number; color: string }): ReactElement {
  const random = createRandom(y);
  const billows = createRange(13).map((index) =>
    getBlobPath({
      seed: y + index,
      x: index * 34,
      y: y + 22 - (index - 6.5) ** 2 * 1.9 + random() * 22,
      radius: 30 + random() * 18,
      roughness: 0.25,
    }),
  );
  return (
    <g>
      {billows.map((path) => (
        <path key={path} d={path} fill={lightenColor(color, 0.4)} transform="translate(0 -3)" />
      ))}
      {billows.map((path) => (
        <path key={path} d={path} fill={color} />
      ))}
      <path d={`M0 ${y - 40}Q210 ${y + 100} 400 ${y - 20}V440H0Z`} fill={color} />
    </g>
  );
}

function InfallingGas(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(6).map((index) => (
        <path
          key={index}
          d="M20 0C40 30 10 70-44 66 20 84 62 30 30-8Z"
          transform={`rotate(${index * 60})`}
          fill={index % 2 === 0 ? PALETTE.gold : PALETTE.pink}
          opacity={0.65}
        />
      ))}
    </Group>
  );
}

export function StarNursery(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={21} tone="teal" />
      <Nebula x={190} y={260} radius={250} seed={4} colors={['#1B3F8C', '#17649C', '#1784A8', '#2FC0B5']} />
      {DUST_LAYERS.map((layer) => (
        <DustBank key={layer.y} {...layer} />
      ))}
      <Starfield seed={22} starCount={70} />
      <InfallingGas x={176} y={232} />
      <Star x={176} y={232} radius={24} color="#FFE08A" hasSpikes glowScale={2.8} />
      <Star x={300} y={330} radius={7} color={PALETTE.cream} hasSpikes glowScale={3.4} />
      <Star x={64} y={350} radius={6} color={PALETTE.cyan} hasSpikes glowScale={3.4} />
      <Tycho x={318} y={176} scale={0.46} pose="cheer" rotation={-10} />
    </SceneFrame>
  );
}
