import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { SaturnV } from '../../parts/rockets/SaturnV';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills, Sea } from '../../parts/scenery/terrain';

function LaunchTower(): ReactElement {
  return (
    <Group x={116} y={168}>
      {createRange(11).map((index) => (
        <path key={index} d={`M0 ${index * 22}h28l-28 22m0-22 28 22`} fill="none" stroke="#E0493F" strokeWidth={2} />
      ))}
      <path
        d="M0 0V244M28 0V244M-16-8H52M14-22V0M28 30h20M28 74h16M28 118h18M28 162h14"
        fill="none"
        stroke="#C93A3F"
        strokeWidth={4.5}
      />
    </Group>
  );
}

export function Liftoff(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2559D6', '#59B4FF', '#D6F1FF', '#FFE7B8']} />
      <Cloud x={330} y={190} scale={0.95} />
      <Cloud x={40} y={240} scale={0.7} />
      <Sea y={372} depth={68} />
      <Hills y={400} height={12} seed={3} />
      <LaunchTower />
      <Glow x={206} y={370} radius={150} color={PALETTE.gold} />
      <Gradient colors={[PALETTE.gold, PALETTE.orange]}>
        <path d="M194 338Q176 380 178 430H234Q236 380 218 338Z" />
      </Gradient>
      <path d="M197 338Q190 380 206 424 222 380 215 338Z" fill={PALETTE.white} />
      <SaturnV x={206} y={342} scale={2.2} />
      <SmokeCloud x={206} y={446} scale={1.95} />
      <path
        d="M300 252q6-6 11 0 5-6 11 0M332 272q5-5 9 0 4-5 9 0"
        fill="none"
        stroke={PALETTE.indigo}
        strokeWidth={2}
      />
    </SceneFrame>
  );
}
