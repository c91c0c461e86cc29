import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { Hull } from '../../parts/rockets/Hull';
import { LIVERY } from '../../parts/rockets/livery';
import { Vehicle } from '../../parts/rockets/Vehicle';
import { Cloud } from '../../parts/scenery/Cloud';
import { Pine } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

/** The engine sat at the top, and a cone shielded the tanks below it from the flame. */
function GoddardRocket(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ExhaustFlame y={-98} width={10} length={48} />
      <path
        d="M0-134H-14Q-20-134-20-126V-44L0-28 20-44V-126Q20-134 14-134Z"
        fill="none"
        stroke={PALETTE.indigo}
        strokeWidth={3}
      />
      <Vehicle>
        <Hull
          profile={[
            [98, 11],
            [114, 5],
            [118, 11],
            [138, 11],
            [146, 3],
          ]}
          color={LIVERY.nozzle}
        />
        <Hull
          profile={[
            [-14, 10],
            [8, 10],
            [10, 16],
            [40, 16],
            [56, 1],
          ]}
          color={LIVERY.gray}
          bands={[[40, 56, LIVERY.copper]]}
          seams={[9]}
        />
      </Vehicle>
    </Group>
  );
}

function DaytimeCrescent(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-26A26 26 0 0 1 0 26 13 26 0 0 0 0-26Z" fill={PALETTE.white} fillOpacity={0.9} />
    </Group>
  );
}

function Barn(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-40 0V-44L-26-66 0-78 26-66 40-44V0Z" color="#D9505C" />
      <path d="M-44-42-27-68 0-80 27-68 44-42" fill="none" stroke={PALETTE.white} strokeWidth={7} />
      <path
        d="M-16 0V-32H16V0L-16-32M-16 0 16-32M-6-58H6V-46H-6Z"
        fill="none"
        stroke={PALETTE.cream}
        strokeWidth={2.5}
      />
    </Group>
  );
}

export function FirstLiquidRocket(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#6F9BEA', '#BFDDFB', '#FFEBD9', '#FFEBD9']} />
      <DaytimeCrescent x={92} y={158} rotation={20} />
      <Cloud x={360} y={190} scale={0.6} />
      <Hills y={325} seed={4} color="#E4E9FF" />
      <Barn x={338} y={330} scale={0.9} />
      <Pine x={22} y={335} color="#3E9C9A" />
      <Pine x={160} y={328} scale={0.6} color="#5FB0B0" />
      <Pine x={392} y={346} scale={0.8} color="#3E9C9A" />
      <Hills y={360} height={24} seed={7} color={PALETTE.white} />
      <ellipse cx={238} cy={402} rx={62} ry={9} fill={PALETTE.metal} />
      <path
        d="M196 402 220 304H252L278 402M208 354H265M208 354 278 402M265 354 196 402M220 304 265 354"
        fill="none"
        stroke={LIVERY.nozzle}
        strokeWidth={3.5}
      />
      <GoddardRocket x={240} y={268} rotation={8} scale={1.1} />
      <Person
        x={92}
        y={404}
        scale={1.35}
        age="adult"
        pose="point"
        outfit="winter-coat"
        skinTone="light"
        hairStyle="bald"
        clothingColor="#7A5A66"
        accessoryColor={PALETTE.coral}
        pantsColor={PALETTE.indigo}
        expression="wonder"
      />
    </SceneFrame>
  );
}
