import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Sun } from '../../parts/bodies/Sun';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

export function AsteroidBelt(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={34} tone="teal" />
      <OrbitPath x={74} y={160} radius={270} radiusY={142} tilt={14} width={70} color={PALETTE.cyan} opacity={0.06} />
      <OrbitPath x={74} y={160} radius={270} radiusY={142} tilt={14} isDashed />
      <Sun x={74} y={160} radius={13} coronaScale={6} />
      <Gradient colors={['#7CF3FF90', '#7CF3FF08']} direction="horizontal">
        <path d="M120 296 262 226V372Z" />
      </Gradient>
      <Asteroid x={278} y={298} radius={78} seed={4} tilt={-20} />
      <Tycho x={92} y={298} scale={0.58} rotation={8} pose="cheer" />
    </SceneFrame>
  );
}
