import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Satellite } from '../../parts/spacecraft/Satellite';

const ORBITS = [
  { radius: 68, angle: 320, trailDegrees: 150, color: PALETTE.coral },
  { radius: 108, angle: 20, trailDegrees: 56, color: PALETTE.gold },
  { radius: 150, angle: 150, trailDegrees: 20, color: PALETTE.cyan },
];

export function HigherSlower(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={36} tone="midnight" />
      <Group x={200} y={270}>
        <Glow radius={170} color={PALETTE.blue} opacity={0.5} />
        <Earth radius={50} />
        {ORBITS.map(({ radius, angle, trailDegrees, color }) => {
          const tail = getPolarPoint(radius, -trailDegrees);
          return (
            <Group key={radius} rotation={angle}>
              <circle r={radius} fill="none" stroke={color} strokeWidth={1.6} strokeOpacity={0.55} />
              <path
                d={`M${tail.x} ${tail.y}A${radius} ${radius} 0 0 1 ${radius} 0`}
                fill="none"
                stroke={color}
                strokeWidth={7}
              />
              <Glow x={radius} radius={30} color={color} />
              <Satellite x={radius} rotation={90} scale={0.36} />
            </Group>
          );
        })}
      </Group>
    </SceneFrame>
  );
}
