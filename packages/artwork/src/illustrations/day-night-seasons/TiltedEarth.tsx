import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { AxisRod } from './parts/AxisRod';

const TILT_DEGREES = 23.4;

function LeaningEarth({ x, lightAngle }: { x: number; lightAngle: number }): ReactElement {
  return (
    <Group x={x} y={262}>
      <AxisRod halfLength={84} rotation={TILT_DEGREES} />
      <Earth
        radius={58}
        tilt={TILT_DEGREES}
        latitude={0}
        longitude={-70}
        shading="half"
        lightAngle={lightAngle}
        hasClouds={false}
      />
      <Group rotation={TILT_DEGREES}>
        <path d="M-57 0H57" fill="none" stroke={PALETTE.gold} strokeWidth={3} strokeDasharray="5 6" />
      </Group>
    </Group>
  );
}

export function TiltedEarth(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={25} />
      <OrbitPath x={200} y={262} radius={132} radiusY={88} width={2} isDashed />
      <Sun x={200} y={262} radius={42} coronaScale={3} />
      <Arrow from={{ x: 160, y: 346 }} to={{ x: 240, y: 346 }} bend={-4} color={PALETTE.cyan} width={5} />
      <Arrow from={{ x: 240, y: 178 }} to={{ x: 160, y: 178 }} bend={-4} color={PALETTE.cyan} width={5} />
      <LeaningEarth x={72} lightAngle={0} />
      <LeaningEarth x={328} lightAngle={180} />
    </SceneFrame>
  );
}
