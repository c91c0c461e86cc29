import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { CitySkyline, House } from '../../parts/scenery/buildings';
import { Palm, Pine, Tree } from '../../parts/scenery/plants';
import { AMARA, FINN } from './parts/cast';
import { OnGlobe } from './parts/OnGlobe';

export function RidingEarth(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={11} />
      <Sun x={14} y={96} radius={58} coronaScale={3.4} />
      <Moon x={352} y={74} radius={15} />
      <Group x={200} y={478}>
        <Glow radius={330} color={PALETTE.sky} opacity={1} />
        <circle r={262} fill={PALETTE.cyan} opacity={0.08} />
        <OnGlobe radius={204} angle={-52}>
          <Pine scale={0.5} />
        </OnGlobe>
        <OnGlobe radius={204} angle={-42}>
          <Tree scale={0.6} />
        </OnGlobe>
        <OnGlobe radius={203} angle={-28}>
          <House scale={0.72} isLit />
        </OnGlobe>
        <OnGlobe radius={204} angle={29}>
          <Tree scale={0.66} color="#FF9BCB" />
        </OnGlobe>
        <OnGlobe radius={200} angle={44}>
          <CitySkyline x={-28} width={93} scale={0.6} color="#8F86F2" seed={4} />
        </OnGlobe>
        <OnGlobe radius={204} angle={57}>
          <Palm scale={0.45} />
        </OnGlobe>
        <Earth radius={206} longitude={-32} latitude={-8} lightAngle={245} />
        <OnGlobe radius={205} angle={-7}>
          <Person {...AMARA} pose="cheer" scale={1.05} />
        </OnGlobe>
        <OnGlobe radius={205} angle={12}>
          <Person {...FINN} clothingColor={PALETTE.coral} pose="wave" />
        </OnGlobe>
      </Group>
      <Tycho x={336} y={182} scale={0.42} rotation={12} />
    </SceneFrame>
  );
}
