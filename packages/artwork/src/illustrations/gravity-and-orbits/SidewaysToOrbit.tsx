import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { GenericRocket } from '../../parts/rockets/GenericRocket';
import { LaunchTower } from '../../parts/rockets/LaunchTower';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Palm } from '../../parts/scenery/plants';
import { Sea } from '../../parts/scenery/terrain';

export function SidewaysToOrbit(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#12124A', '#2E2390', '#A04FC0', '#FF9E8A', '#FFD98A']} />
      <Starfield seed={76} height={230} starCount={60} />
      <Glow x={290} y={360} radius={150} color={PALETTE.gold} />
      <Cloud x={310} y={318} scale={0.8} color="#FFC4B8" />
      <Cloud x={190} y={338} scale={0.5} color="#FFD5BC" />
      <Sea y={362} depth={78} color="#6A4CC8" />
      <Gradient colors={['#7CF3FF60', '#FF7EC820']}>
        <path d="M66 372C56 230 120 168 268 160V180C140 190 92 240 90 372Z" />
      </Gradient>
      <Gradient colors={[PALETTE.white, PALETTE.gold, PALETTE.orange]}>
        <path d="M74 372C70 236 128 178 268 168V172C132 184 79 238 82 372Z" />
      </Gradient>
      <Group x={266} y={170} rotation={87} scale={2.3}>
        <ExhaustFlame width={5} length={28} />
        <GenericRocket />
      </Group>
      <path d="M0 360Q90 356 150 376 110 390 170 404T240 440H0Z" fill="#241668" />
      <LaunchTower x={58} y={374} scale={0.45} levelCount={5} color={PALETTE.navy} />
      <SmokeCloud x={80} y={376} scale={0.36} color="#FFE0CC" shadowColor="#E59AC0" />
      <Palm x={22} y={446} scale={0.85} color="#4A34A8" trunkColor="#3A2690" />
      <Person x={124} y={434} scale={0.56} pose="point" isFromBehind hairStyle="cap" clothingColor={PALETTE.pink} />
    </SceneFrame>
  );
}
