import type { ReactElement } from 'react';
import { EmperorPenguin } from '../../parts/animals/EmperorPenguin';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { AMARA, FINN, HANA, LUCAS } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { House } from '../../parts/scenery/buildings';
import { Palm, Pine, Tree } from '../../parts/scenery/plants';
import { Sailboat } from '../../parts/scenery/Sailboat';
import { OnGlobe } from './parts/OnGlobe';

const GLOBE_RADIUS = 86;
const CHILDREN = [
  { angle: 0, look: AMARA },
  { angle: 72, look: HANA },
  { angle: 216, look: LUCAS },
  { angle: 288, look: FINN },
];

export function WhichWayIsDown(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={13} tone="teal" />
      <Group x={200} y={276}>
        <Glow radius={230} color={PALETTE.sky} opacity={0.9} />
        {[128, 168].map((radius) => (
          <circle key={radius} r={radius} fill={PALETTE.cyan} opacity={0.09} />
        ))}
        <Earth radius={GLOBE_RADIUS} longitude={-20} latitude={0} hasClouds={false} />
        <OnGlobe radius={84} angle={36}>
          <Pine scale={0.4} />
        </OnGlobe>
        <OnGlobe radius={84} angle={108}>
          <Palm scale={0.4} />
        </OnGlobe>
        <OnGlobe radius={85} angle={180}>
          <Sailboat scale={0.42} />
        </OnGlobe>
        <OnGlobe radius={84} angle={252}>
          <Tree scale={0.4} />
        </OnGlobe>
        <OnGlobe radius={84} angle={324}>
          <House scale={0.4} />
        </OnGlobe>
        {CHILDREN.map(({ angle, look }) => (
          <OnGlobe key={angle} radius={GLOBE_RADIUS} angle={angle}>
            <Person {...look} pose="cheer" scale={0.74} />
          </OnGlobe>
        ))}
        <OnGlobe radius={GLOBE_RADIUS} angle={144}>
          <EmperorPenguin scale={0.6} />
        </OnGlobe>
        <circle r={GLOBE_RADIUS} fill={PALETTE.shadow} opacity={0.2} />
        {createRange(5).map((index) => (
          <Group key={index} rotation={index * 72}>
            <Arrow from={{ x: 0, y: -74 }} to={{ x: 0, y: -26 }} width={5.5} />
          </Group>
        ))}
        <Glow radius={30} color={PALETTE.gold} />
        <circle r={8} fill={PALETTE.gold} />
      </Group>
    </SceneFrame>
  );
}
