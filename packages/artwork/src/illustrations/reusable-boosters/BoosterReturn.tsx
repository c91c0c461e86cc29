import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { DroneShip } from '../../parts/rockets/DroneShip';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { Falcon9 } from '../../parts/rockets/Falcon9';
import { FalconBooster } from '../../parts/rockets/FalconBooster';
import { FalconUpperStage } from '../../parts/rockets/FalconUpperStage';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Sea } from '../../parts/scenery/terrain';

export function BoosterReturn(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0F124A', '#23349E', '#3F8FE8', '#A5E4FA']} />
      <Starfield seed={82} height={200} starCount={44} />
      <Cloud x={170} y={346} scale={0.7} />
      <Cloud x={384} y={356} scale={0.45} />
      <Sea y={388} depth={52} />
      <path d="M0 382Q70 378 110 400T130 440H0Z" fill="#3DBE84" />
      <path
        d="M40 396C44 260 90 168 190 168S326 270 326 400M130 182Q180 128 250 124"
        fill="none"
        stroke={PALETTE.cyan}
        strokeWidth={3}
        strokeDasharray="0.1 8"
      />
      <SmokeCloud x={42} y={404} scale={0.34} />
      <Group x={46} y={338} rotation={17} scale={2}>
        <ExhaustFlame width={4.5} length={26} />
        <Falcon9 />
      </Group>
      <Group x={262} y={124} rotation={86} scale={2}>
        <ExhaustFlame width={3.5} length={16} />
        <FalconUpperStage />
      </Group>
      <FalconBooster x={246} y={178} rotation={-82} scale={2} phase="descent" />
      <SmokeCloud x={160} y={158} scale={0.13} />
      <Arrow from={{ x: 166, y: 192 }} to={{ x: 232, y: 200 }} bend={-16} color={PALETTE.gold} />
      <Group x={322} y={330} rotation={-14} scale={2}>
        <ExhaustFlame width={4.5} length={22} />
        <FalconBooster phase="descent" />
      </Group>
      <DroneShip x={322} y={408} scale={0.4} />
    </SceneFrame>
  );
}
