import type { ReactElement } from 'react';
import { getBlobPath } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { PlasmaLoop } from './parts/PlasmaLoop';

const SURFACE_PATH = 'M0 250Q200 200 400 250V440H0Z';

function Granules(): ReactElement {
  return (
    <Gradient colors={['#FFFBD0', '#FFDD55', '#FF9F2B']} direction="radial">
      {createRange(8).flatMap((row) => {
        const radius = 13 + row * 6.4;
        const columnCount = Math.ceil(200 / radius) + 1;
        return createRange(columnCount).map((column) => {
          const x = (column * 2 + (row % 2)) * radius * 1.02 - 6;
          const y = 229 + row * 10.5 + row ** 2 * 2.75 + (x - 200) ** 2 / 1700;
          return (
            <path
              key={`${row}-${column}`}
              transform={`translate(${x} ${y}) scale(1 0.48)`}
              d={getBlobPath({ seed: row * 20 + column, radius: radius * 1.06, roughness: 0.3, pointCount: 7 })}
            />
          );
        });
      })}
    </Gradient>
  );
}

export function BubblingSurface(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={44} tone="ember" />
      <Glow x={200} y={300} radius={330} color="#FF6A3D" opacity={1} />
      <PlasmaLoop path="M206 236C140 70 390 70 322 244M228 236C190 130 336 120 302 240" />
      <PlasmaLoop path="M44 250C14 170 112 160 92 240" />
      <path d="M0 250Q200 200 400 250" fill="none" stroke="#FFD87390" strokeWidth={12} />
      <Clip shape={<path d={SURFACE_PATH} />}>
        <path d={SURFACE_PATH} fill="#E8592B" />
        <Granules />
      </Clip>
      <Group x={152} y={344}>
        <Arrow from={{ x: 0, y: 46 }} to={{ x: 0, y: -8 }} color="#D42F4B" width={7} />
        {[-1, 1].map((side) => (
          <Arrow
            key={side}
            from={{ x: side * 18, y: -16 }}
            to={{ x: side * 53, y: 38 }}
            bend={side * 16}
            color={PALETTE.purple}
            width={5.5}
          />
        ))}
      </Group>
    </SceneFrame>
  );
}
