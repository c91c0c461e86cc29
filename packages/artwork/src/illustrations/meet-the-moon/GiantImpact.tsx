import type { ReactElement } from 'react';
import { getBlobPath, scatterPoints } from '../../parts/bodies/shapes';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';

const DEBRIS_COLORS = [PALETTE.gold, PALETTE.orange, PALETTE.cream, PALETTE.coral];

function MoltenSurface(): ReactElement {
  return (
    <g>
      {scatterPoints(11, 34, 100).map(({ x, y, weight }, seed) => (
        <path
          key={seed}
          d={getBlobPath({ seed, x, y, radius: 11 + weight * 15, roughness: 0.55 })}
          fill={seed % 2 === 0 ? '#7C2C4E' : '#933550'}
        />
      ))}
      <Glow x={60} y={-60} radius={110} color={PALETTE.gold} />
    </g>
  );
}

function DebrisSpray({ angle, seed }: { angle: number; seed: number }): ReactElement {
  const random = createRandom(seed);
  return (
    <Group rotation={angle}>
      <Gradient direction="horizontal" colors={[PALETTE.cream, '#FFC83DCC', '#FF6B6B00']}>
        <path d="M0-10L150-42 84-10 175-4 90 10 140 36 0 10Z" />
      </Gradient>
      {createRange(36).map((index) => {
        const { x, y } = getPolarPoint(50 + random() * 135, (random() - 0.5) * 46);
        return (
          <path
            key={index}
            d={getBlobPath({ seed: index, x, y, radius: 1.5 + random() ** 2 * 6 })}
            fill={DEBRIS_COLORS[index % DEBRIS_COLORS.length]}
          />
        );
      })}
    </Group>
  );
}

export function GiantImpact(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={33} tone="ember" />
      <Glow x={232} y={236} radius={240} color={PALETTE.orange} />
      <path
        d="M318 134l34-32M338 166l40-38M288 116l22-20"
        fill="none"
        stroke={PALETTE.cream}
        strokeWidth={4}
        opacity={0.4}
      />
      <Sphere x={272} y={196} radius={62} color="#A58FD0" lightAngle={135}>
        <Mottling seed={8} count={22} maxRadius={18} color="#7F68B5" />
      </Sphere>
      <Sphere x={148} y={318} radius={118} color="#FF7438" haloColor={PALETTE.orange} lightAngle={315}>
        <MoltenSurface />
      </Sphere>
      <Group x={232} y={236}>
        <DebrisSpray angle={236} seed={1} />
        <DebrisSpray angle={34} seed={2} />
        <Glow radius={80} color={PALETTE.cream} opacity={1} />
        <ellipse rx={46} ry={10} transform="rotate(45)" fill={PALETTE.white} />
      </Group>
    </SceneFrame>
  );
}
