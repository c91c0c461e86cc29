import type { ReactElement } from 'react';
import { getSmoothPath } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange, type Point } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { PlasmaLoop } from '../../parts/space-weather/PlasmaLoop';

const SURFACE_PATH = 'M0 250Q200 200 400 250V440H0Z';
/** Corners of a hexagon, in grid steps from its center. */
const CELL_CORNERS = [
  { x: 0, y: -2 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: 0, y: 2 },
  { x: -1, y: 1 },
  { x: -1, y: -1 },
];
const CELL_CENTERS = createRange(9).flatMap((row) =>
  createRange(17).map((column) => ({ x: (column - 8) * 2 + (row % 2), y: row * 3 })),
);

/** Jitters a grid point and projects it in perspective. Neighboring cells get the same result for a shared corner. */
function projectGridPoint({ x, y }: Point): Point {
  const random = createRandom(x * 37 + y * 101);
  const magnification = Math.exp((y + (random() - 0.5) * 1.1) * 0.078);
  const offset = (x + (random() - 0.5) * 0.6) * 14 * magnification;
  return { x: 200 + offset, y: 180 + 42 * magnification + offset ** 2 / 1700 };
}

function Granules(): ReactElement {
  return (
    <g>
      <Gradient colors={['#FFFBD0', '#FFE870', '#FFC83D', '#FF942B']} direction="radial">
        {CELL_CENTERS.map((center) => {
          const corners = CELL_CORNERS.map(({ x, y }) => projectGridPoint({ x: center.x + x, y: center.y + y }));
          return (
            <g key={`${center.x},${center.y}`}>
              <polygon
                points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="#F5802B"
                stroke="#E0582B"
                strokeWidth={3}
              />
              <path d={getSmoothPath(corners)} stroke="#F5802B" strokeWidth={2} />
            </g>
          );
        })}
      </Gradient>
    </g>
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
        <path d={SURFACE_PATH} fill="#F5802B" />
        <Granules />
      </Clip>
      <Group x={200} y={310}>
        <Arrow from={{ x: 0, y: 44 }} to={{ x: 0, y: -8 }} color="#D42F4B" width={7} />
        {[-1, 1].map((side) => (
          <Arrow
            key={side}
            from={{ x: side * 18, y: -16 }}
            to={{ x: side * 57, y: 38 }}
            bend={side * 16}
            color={PALETTE.purple}
            width={5.5}
          />
        ))}
      </Group>
    </SceneFrame>
  );
}
