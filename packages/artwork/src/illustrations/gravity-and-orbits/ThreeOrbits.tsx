import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { InternationalSpaceStation } from '../../parts/spacecraft/InternationalSpaceStation';
import { Satellite } from '../../parts/spacecraft/Satellite';

const EARTH_CENTER = { x: 50, y: 400 };
const ORBITS = [
  { radius: 146, color: PALETTE.cyan, arrowStartDegrees: -68, arrowEndDegrees: -102 },
  { radius: 236, color: PALETTE.gold, arrowStartDegrees: -60, arrowEndDegrees: -74 },
  { radius: 340, color: PALETTE.pink, arrowStartDegrees: -50, arrowEndDegrees: -55 },
];

export function ThreeOrbits(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={77} />
      <Group {...EARTH_CENTER}>
        <Earth radius={108} latitude={60} />
        {ORBITS.map(({ radius, color, arrowStartDegrees, arrowEndDegrees }) => (
          <g key={radius}>
            <circle r={radius} fill="none" stroke={color} strokeWidth={2} strokeOpacity={0.55} strokeDasharray="5 7" />
            <Arrow
              from={getPolarPoint(radius, arrowStartDegrees)}
              to={getPolarPoint(radius, arrowEndDegrees)}
              color={color}
              width={5}
            />
          </g>
        ))}
        <InternationalSpaceStation {...getPolarPoint(146, -44)} scale={0.52} rotation={46} />
        <Satellite {...getPolarPoint(236, -44)} scale={0.58} rotation={46} />
        <Moon {...getPolarPoint(340, -42)} radius={36} />
      </Group>
    </SceneFrame>
  );
}
