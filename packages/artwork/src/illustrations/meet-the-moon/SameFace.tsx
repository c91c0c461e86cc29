import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { getBlobPath } from '../../parts/bodies/shapes';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Arrow } from '../../parts/diagram/Arrow';

const ORBIT_RADIUS = 134;
const NEAR_SIDE_MARIA = [
  { x: -58, y: -54, radius: 26 },
  { x: -76, y: -4, radius: 34 },
  { x: -56, y: 50, radius: 22 },
];
const MOON_ANGLES = [45, 135, 225, 315];

function FlaggedMoon({ angle }: { angle: number }): ReactElement {
  return (
    <Group {...getPolarPoint(ORBIT_RADIUS, angle)}>
      <Sphere radius={38} tilt={angle} lightAngle={180} color="#E0E1F5">
        <Mottling seed={3} count={26} maxRadius={10} color="#C6C8E8" />
        {NEAR_SIDE_MARIA.map((mare, seed) => (
          <path key={mare.y} d={getBlobPath({ ...mare, seed })} fill="#9A9ECF" />
        ))}
      </Sphere>
      <Group rotation={angle - 90}>
        <path d="M0-72L24-63 0-53Z" fill={PALETTE.coral} />
        <path d="M0-35V-72" fill="none" stroke={PALETTE.white} strokeWidth={3} />
      </Group>
    </Group>
  );
}

export function SameFace(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={36} tone="teal" />
      <Group x={200} y={270}>
        <circle r={ORBIT_RADIUS} fill="none" stroke={PALETTE.cyan} strokeWidth={2} opacity={0.25} />
        <Earth radius={48} latitude={70} lightAngle={180} />
        {MOON_ANGLES.map((angle) => (
          <g key={angle}>
            <Group rotation={angle - 45}>
              <Arrow from={{ x: 36, y: -129 }} to={{ x: -36, y: -129 }} bend={-6} color={PALETTE.cyan} />
            </Group>
            <FlaggedMoon angle={angle} />
          </g>
        ))}
      </Group>
    </SceneFrame>
  );
}
