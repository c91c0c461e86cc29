import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Sun } from '../../parts/bodies/Sun';
import { Venus } from '../../parts/bodies/Venus';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

const LANE_WIDTH = 62;
const RUNNERS = [
  { Planet: Mercury, laneRadius: 160, angle: -76, trailDegrees: 66, radius: 18, color: PALETTE.pink },
  { Planet: Venus, laneRadius: 222, angle: -56, trailDegrees: 38, radius: 26, color: PALETTE.gold },
  { Planet: Earth, laneRadius: 284, angle: -44, trailDegrees: 26, radius: 27, color: PALETTE.cyan },
  { Planet: Mars, laneRadius: 346, angle: -35, trailDegrees: 16, radius: 21, color: PALETTE.coral },
];

function getTrailPath(laneRadius: number, angle: number, trailDegrees: number, halfWidth: number): string {
  const outer = getPolarPoint(laneRadius + halfWidth, angle);
  const inner = getPolarPoint(laneRadius - halfWidth, angle);
  const tip = getPolarPoint(laneRadius, angle + trailDegrees);
  const arc = `A${laneRadius} ${laneRadius} 0 0`;
  return `M${outer.x} ${outer.y}${arc} 1 ${tip.x} ${tip.y}${arc} 0 ${inner.x} ${inner.y}Z`;
}

export function PlanetRace(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={32} />
      <Group x={36} y={412}>
        {RUNNERS.map(({ laneRadius }, index) => (
          <g key={laneRadius}>
            <OrbitPath radius={laneRadius} width={LANE_WIDTH} color="#B04FD0" opacity={0.46 - index * 0.1} />
            <OrbitPath radius={laneRadius + LANE_WIDTH / 2} color={PALETTE.white} width={2} />
          </g>
        ))}
        <Sun radius={102} />
        {RUNNERS.map(({ Planet, laneRadius, angle, trailDegrees, radius, color }) => (
          <g key={laneRadius}>
            <Gradient colors={[`${color}E0`, `${color}30`]}>
              <path d={getTrailPath(laneRadius, angle, trailDegrees, radius * 0.85)} />
            </Gradient>
            <Planet {...getPolarPoint(laneRadius, angle)} radius={radius} lightAngle={angle + 180} />
          </g>
        ))}
      </Group>
    </SceneFrame>
  );
}
