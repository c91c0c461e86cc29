import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { DroneShip } from '../../parts/rockets/DroneShip';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { FalconBooster } from '../../parts/rockets/FalconBooster';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Sea } from '../../parts/scenery/terrain';

export function ShipLanding(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#35239A', '#B04FB8', '#FF8F80', '#FFD98A', '#FFD98A']} />
      <Glow x={70} y={312} radius={150} color={PALETTE.gold} />
      <circle cx={70} cy={312} r={38} fill={PALETTE.cream} />
      <Cloud x={326} y={220} scale={0.95} color="#FFC0B8" />
      <Cloud x={70} y={190} scale={0.65} color="#F5A0C0" />
      <Sea y={320} depth={120} color="#5A4CD0" />
      <path d="M36 328H104M48 338H92M58 348H82" stroke={PALETTE.gold} strokeWidth={3.5} />
      <DroneShip x={200} y={378} scale={1.08} />
      <SmokeCloud x={200} y={380} scale={0.5} color="#FFF0E4" shadowColor="#F0B4C8" />
      <Group x={200} y={326} scale={4.5}>
        <ExhaustFlame width={2.8} length={13} />
        <FalconBooster phase="landing" />
      </Group>
    </SceneFrame>
  );
}
