import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import { AMARA, FINN } from '../../parts/characters/person-presets';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { CitySkyline, House } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Palm, Pine, Tree } from '../../parts/scenery/plants';
import { OnGlobe } from './parts/OnGlobe';

export function RidingEarth(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={11} />
      <Sun x={14} y={96} radius={58} coronaScale={3.4} />
      <Moon x={236} y={124} radius={14} phase={0.82} tilt={7} />
      <Group x={200} y={478}>
        <Glow radius={330} color={PALETTE.sky} opacity={1} />
        <circle r={262} fill={PALETTE.cyan} opacity={0.08} />
        {/* At this radius, resvg truncates the continents when `shading` is "crescent". */}
        <Earth radius={206} longitude={8} latitude={-8} shading="none" hasClouds={false} />
        <path d="M70-194A206 206 0 0 1 206 0H166Q160-130 70-194Z" fill={PALETTE.shadow} opacity={0.28} />
        <Cloud x={-132} y={-78} scale={0.5} rotation={-14} />
        <Cloud x={128} y={-58} scale={0.56} rotation={12} />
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
        <OnGlobe radius={203} angle={44}>
          <CitySkyline x={-28} width={93} scale={0.6} color="#8F86F2" seed={4} />
        </OnGlobe>
        <OnGlobe radius={204} angle={57}>
          <Palm scale={0.45} />
        </OnGlobe>
        <OnGlobe radius={205} angle={-7}>
          <Person {...AMARA} pose="cheer" scale={1.05} />
        </OnGlobe>
        <OnGlobe radius={205} angle={12}>
          <Person {...FINN} clothingColor={PALETTE.coral} pose="wave" />
        </OnGlobe>
      </Group>
      <Tycho x={338} y={164} scale={0.42} rotation={12} />
    </SceneFrame>
  );
}
