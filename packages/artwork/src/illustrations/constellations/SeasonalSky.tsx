import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Constellation } from '../../parts/deep-sky/Constellation';
import { Arrow } from '../../parts/diagram/Arrow';
import { Inset } from '../../parts/diagram/Inset';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

export function SeasonalSky(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={15} tone="blue" />
      <Inset x={72} y={178} radius={62} color="#1A3A8F" target={{ x: 150, y: 252 }}>
        <Constellation name="orion" scale={0.6} unitsPerDegree={8} />
      </Inset>
      <Inset x={328} y={366} radius={62} color="#4A1F7A" target={{ x: 250, y: 292 }}>
        <Constellation name="scorpius" scale={0.6} unitsPerDegree={5.8} />
      </Inset>
      <OrbitPath x={200} y={272} radius={68} isDashed opacity={0.7} />
      <Sun x={200} y={272} radius={28} />
      <Earth x={144} y={233} radius={23} shading="half" lightAngle={35} />
      <Earth x={256} y={311} radius={23} shading="half" lightAngle={215} />
      <Arrow from={{ x: 140, y: 314 }} to={{ x: 214, y: 344 }} bend={-13} color={PALETTE.cyan} width={3} />
      <Arrow from={{ x: 260, y: 230 }} to={{ x: 186, y: 200 }} bend={-13} color={PALETTE.cyan} width={3} />
      <Tycho x={330} y={168} scale={0.4} rotation={-10} />
    </SceneFrame>
  );
}
