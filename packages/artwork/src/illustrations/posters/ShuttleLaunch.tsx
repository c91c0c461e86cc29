import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { CloudBank } from '../../parts/rockets/CloudBank';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { SpaceShuttle } from '../../parts/rockets/SpaceShuttle';
import { Halo } from './parts/Halo';

export function ShuttleLaunch(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.navy, '#5B2A9E', '#E0603F', PALETTE.gold]} />
      <Starfield seed={81} height={180} starCount={40} />
      <Halo x={210} y={370} radius={130} color={PALETTE.gold} />
      <CloudBank y={378} seed={3} colors={['#FFB98A', '#C9569A']} />
      <Group x={200} y={304} scale={4.5}>
        <ExhaustFlame x={-6.3} width={5} length={34} />
        <ExhaustFlame x={6.3} width={5} length={34} />
        <SpaceShuttle />
      </Group>
      <SmokeCloud x={200} y={452} scale={2} color={PALETTE.cream} shadowColor="#F5A0A8" />
    </SceneFrame>
  );
}
