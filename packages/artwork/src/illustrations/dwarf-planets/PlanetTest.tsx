import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { Earth } from '../../parts/bodies/Earth';
import { Pluto } from '../../parts/bodies/Pluto';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange, getPolarPoint } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

const SUN = { x: 10, y: 270 };
const PLUTO_TRACK_RADIUS = 304;

function Neighbors(): ReactElement {
  const random = createRandom(7);
  return (
    <g>
      {createRange(64).map((index) => {
        const { x, y } = getPolarPoint(PLUTO_TRACK_RADIUS - 40 + random() * 80, index * 1.25 - 50);
        return <Chunk key={index} seed={index} x={SUN.x + x} y={SUN.y + y} radius={3 + random() ** 2 * 11} />;
      })}
    </g>
  );
}

export function PlanetTest(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={624} />
      <OrbitPath {...SUN} radius={150} width={96} color={PALETTE.green} opacity={0.2} />
      <OrbitPath {...SUN} radius={150} color={PALETTE.green} width={2} isDashed />
      <OrbitPath {...SUN} radius={PLUTO_TRACK_RADIUS} width={104} color={PALETTE.pink} opacity={0.2} />
      <Sun {...SUN} radius={52} />
      <Neighbors />
      <Earth x={160} y={270} radius={43} lightAngle={180} />
      <Pluto x={314} y={270} radius={30} lightAngle={180} />
    </SceneFrame>
  );
}
