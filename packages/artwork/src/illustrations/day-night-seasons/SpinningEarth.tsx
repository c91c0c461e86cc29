import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { LightRays } from '../../parts/diagram/LightRays';
import { AxisRod } from './parts/AxisRod';

const CITY_LIGHTS = [
  { x: 26, y: -70 },
  { x: 38, y: -78 },
  { x: 18, y: -82 },
  { x: 44, y: -48 },
  { x: 60, y: -56 },
  { x: 72, y: -40 },
  { x: 22, y: -4 },
  { x: 62, y: -6 },
  { x: 58, y: 18 },
  { x: 28, y: 26 },
  { x: 42, y: 58 },
  { x: 30, y: 74 },
];

export function SpinningEarth(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={22} tone="blue" />
      <Sun x={-64} y={268} radius={104} coronaScale={2.4} />
      <LightRays x={56} y={268} length={44} count={4} spacing={46} />
      <AxisRod x={244} y={270} halfLength={148} />
      <Group x={244} y={270}>
        <Earth radius={118} longitude={2} latitude={8} shading="half" lightAngle={180} hasClouds={false} />
        {CITY_LIGHTS.map((city) => (
          <Group key={city.y} {...city}>
            <Glow radius={9} color={PALETTE.gold} />
            <circle r={1.8} fill="#FFF3B0" />
          </Group>
        ))}
        <Arrow from={{ x: -128, y: 14 }} to={{ x: 132, y: 16 }} bend={-28} width={7} color={PALETTE.white} />
      </Group>
    </SceneFrame>
  );
}
