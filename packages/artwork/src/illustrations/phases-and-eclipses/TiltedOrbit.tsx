import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

export function TiltedOrbit(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1B2A80', '#2A5CB8', '#2B3C9A']} />
      <Starfield seed={46} />
      <Sun x={-36} y={262} radius={74} coronaScale={2.8} />
      <path
        d="M208 220L400 234V290L208 304ZM88 320L290 338V342L88 360ZM328 164L400 169V199L328 204Z"
        fill={PALETTE.night}
        opacity={0.72}
      />
      <path d="M46 262H400" fill="none" stroke={PALETTE.gold} strokeWidth={2} strokeDasharray="2 8" />
      <OrbitPath x={208} y={262} radius={143} radiusY={50} tilt={-33} color={PALETTE.cyan} width={3} opacity={0.9} />
      <Earth x={208} y={262} radius={42} lightAngle={180} shading="half" />
      <Moon x={328} y={184} radius={20} lightAngle={180} shading="half" />
      <Moon x={88} y={340} radius={20} lightAngle={180} shading="half" />
    </SceneFrame>
  );
}
