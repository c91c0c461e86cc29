import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Specks } from '../../parts/scenery/Specks';
import { Hills, Mountains } from '../../parts/scenery/terrain';

const LAVA_POOLS = [
  { x: 50, y: 372, scale: 1 },
  { x: 330, y: 346, scale: 0.7 },
  { x: 340, y: 410, scale: 1.2 },
];

function Plume(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#BFE9FFBB', '#7C9BFF11']}>
        <path d="M-122 30C-110-160 110-160 122 30Z" />
      </Gradient>
      {[-108, -80, -52, -26, 26, 52, 80, 108].map((reach) => (
        <path
          d={`M0 0Q${reach * 0.4} ${-215 + Math.abs(reach) * 0.35} ${reach} ${Math.abs(reach) * 0.4 - 40}`}
          fill="none"
          stroke={PALETTE.cream}
          strokeWidth={2.4}
          key={reach}
          strokeOpacity={0.75}
          strokeDasharray="70 6 10 7 4 8 1 8 1 8 1 8 1 8 1 8 1 8"
        />
      ))}
      <Glow radius={64} color={PALETTE.orange} />
      <path d="M-14 4-22-30-8-16 0-56 8-16 22-32 14 4Z" fill={PALETTE.gold} />
    </Group>
  );
}

export function IoVolcanoes(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={532} tone="midnight" />
      <Jupiter x={330} y={204} radius={98} tilt={-12} />
      <Plume x={146} y={270} />
      <Mountains y={322} height={42} peakCount={6} color="#D98A45" hasSnow={false} />
      <Hills y={330} height={14} color="#F7D154" />
      <ShadedShape path="M30 336Q104 310 126 270H166Q192 312 270 336Q150 356 30 336Z" color="#EDA83F" depth={12} />
      <Hills y={410} height={26} seed={3} color="#FFE680" />
      <Specks seed={3} y={336} height={104} color="#C9772E" maxRadius={3} />
      <Gradient colors={[PALETTE.gold, '#FF6A3D', '#E8403D']}>
        <path d="M134 270H158C150 310 196 326 184 354S250 396 256 440H150C176 400 130 384 154 352S130 310 134 270Z" />
      </Gradient>
      <path d="M148 290C152 320 178 330 168 356S204 400 202 432" fill="none" stroke={PALETTE.gold} strokeWidth={4} />
      {LAVA_POOLS.map((pool) => (
        <Group key={pool.y} {...pool}>
          <ellipse rx={40} ry={13} fill="#EE7A3D" />
          <ellipse rx={27} ry={8} fill="#5E2A4A" />
          <path d="M-14 0-4-2 4 2 14-1" fill="none" stroke={PALETTE.orange} strokeWidth={2} />
        </Group>
      ))}
    </SceneFrame>
  );
}
