import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { LightRays } from '../../parts/diagram/LightRays';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

const ORBIT_RADIUS = 118;

export function HalfLit(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={42} tone="blue" />
      <Glow x={-20} y={268} radius={190} color={PALETTE.gold} />
      <LightRays x={8} y={268} length={56} count={5} spacing={52} />
      <Group x={236} y={268}>
        <OrbitPath x={0} y={0} radius={ORBIT_RADIUS} isDashed />
        <Earth radius={50} latitude={70} lightAngle={180} shading="half" />
        {createRange(8).map((index) => (
          <Moon key={index} {...getPolarPoint(ORBIT_RADIUS, index * 45)} radius={25} lightAngle={180} shading="half" />
        ))}
      </Group>
    </SceneFrame>
  );
}
