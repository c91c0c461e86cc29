import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { DebrisRing } from '../../parts/bodies/DebrisRing';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Sun } from '../../parts/bodies/Sun';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Space } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

export function RoomyBelt(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={603} tone="blue" starCount={30} />
      <Asteroid x={96} y={412} radius={112} seed={3} />
      <Tycho x={98} y={262} scale={0.6} pose="puzzled" />
      <Inset x={286} y={214} radius={96}>
        <Sun radius={9} />
        <OrbitPath radius={26} />
        <OrbitPath radius={78} />
        <DebrisRing innerRadius={37} outerRadius={55} count={260} maxRadius={1.6} color="#FFD9A0" />
        <Mars x={-18} y={19} radius={5.5} lightAngle={315} />
        <Jupiter x={55} y={-55} radius={13} lightAngle={135} />
      </Inset>
    </SceneFrame>
  );
}
