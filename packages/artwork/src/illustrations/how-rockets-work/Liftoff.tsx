import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { LaunchTower } from '../../parts/rockets/LaunchTower';
import { SaturnV } from '../../parts/rockets/SaturnV';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Sea } from '../../parts/scenery/terrain';

export function Liftoff(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2C62D8', '#6FC2FA', '#FFE2B8']} />
      <Cloud x={40} y={210} scale={0.7} opacity={0.8} />
      <Cloud x={385} y={250} scale={0.5} opacity={0.7} />
      <Sea y={368} depth={72} />
      <LaunchTower x={128} y={420} scale={1.45} levelCount={9} color="#E2485C" armLength={14} />
      <SmokeCloud x={200} y={425} scale={2} color="#FFD9C4" shadowColor="#E8A9C4" />
      <Group x={200} y={346} scale={2.25}>
        <ExhaustFlame width={13} length={52} />
        <SaturnV />
      </Group>
      <SmokeCloud x={70} y={452} scale={1.1} />
      <SmokeCloud x={336} y={456} scale={1.15} isMirrored />
      <Glow x={200} y={410} radius={110} color={PALETTE.gold} opacity={0.6} />
      <Arrow from={{ x: 270, y: 236 }} to={{ x: 270, y: 130 }} color={PALETTE.gold} width={10} />
      <Arrow from={{ x: 270, y: 254 }} to={{ x: 270, y: 326 }} color={PALETTE.purple} width={10} />
    </SceneFrame>
  );
}
