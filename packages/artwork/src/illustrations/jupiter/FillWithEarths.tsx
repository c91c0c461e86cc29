import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const FALLING_EARTHS = [
  { x: 176, y: 150 },
  { x: 196, y: 160 },
  { x: 202, y: 182 },
  { x: 220, y: 196 },
  { x: 210, y: 218 },
  { x: 228, y: 238 },
  { x: 214, y: 258 },
];

function EarthPile(): ReactElement {
  const random = createRandom(4);
  const positions = createRange(170)
    .map((index) => {
      const row = Math.floor(index / 17);
      return { x: 88 + (index % 17) * 17 + (row % 2) * 8.5, y: 282 + row * 15 + random() * 3 };
    })
    .filter(({ x, y }) => Math.hypot(x - 226, y - 294) < 126 && y < 410 && y > 278 + Math.abs(x - 222) * 0.3);
  return (
    <g>
      {positions.map((position, index) => (
        <Sphere key={index} {...position} radius={8.6} tilt={random() * 360} color="#2F8FF0">
          <path d="M-70-60Q-10-90 0-40T-30 10-20 70Q-80 30-70-60ZM30-10Q80-40 90 10T40 60Z" fill={PALETTE.green} />
        </Sphere>
      ))}
    </g>
  );
}

function Bucket(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-22-20Q-64-4-18 12" fill="none" stroke={PALETTE.metal} strokeWidth={3} />
      <ShadedShape path="M-25-22H25L18 24H-18Z" color={PALETTE.coral} />
      <ellipse cy={-22} rx={26} ry={7} fill="#8E2F63" stroke="#FFB0A3" strokeWidth={3} />
    </Group>
  );
}

export function FillWithEarths(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={502} tone="teal" />
      <Jupiter x={226} y={294} radius={140} />
      <circle cx={226} cy={294} r={131} fill={PALETTE.deepShadow} fillOpacity={0.5} />
      <EarthPile />
      <path
        d="M116 256Q128 216 160 194M111 276v2"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={7}
        strokeOpacity={0.55}
      />
      <Tycho x={76} y={160} scale={0.5} rotation={10} pose="cheer" />
      <Bucket x={142} y={136} rotation={108} />
      {FALLING_EARTHS.map((position) => (
        <Earth key={position.y} {...position} radius={9} hasClouds={false} />
      ))}
    </SceneFrame>
  );
}
