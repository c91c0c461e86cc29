import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { FinPair, Nozzles } from '../../parts/rockets/fittings';
import { Hull } from '../../parts/rockets/Hull';
import { Vehicle } from '../../parts/rockets/Vehicle';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

type TankProps = { y: number; height: number; color: string };

function Tank({ y, height, color }: TankProps): ReactElement {
  const random = createRandom(height);
  return (
    <Group y={y}>
      <ShadedShape path={`M-29 16Q-29 0 0 0T29 16V${height - 16}q0 16-29 16t-29-16Z`} color={color} depth={7}>
        <path d="M-30 0H30V13Q15 20 0 15T-30 16Z" fill={PALETTE.white} fillOpacity={0.55} />
        {createRange(10).map((index) => (
          <circle
            key={index}
            cx={random() * 44 - 22}
            cy={24 + random() * (height - 34)}
            r={1.5 + random() * 2.5}
            fill={PALETTE.white}
            fillOpacity={0.55}
          />
        ))}
      </ShadedShape>
    </Group>
  );
}

function BlueprintGrid(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(15).map((index) => (
        <path key={index} d={`M${index * 30} 0V440M0 ${index * 30}H400`} stroke={PALETTE.sky} strokeOpacity={0.16} />
      ))}
    </Group>
  );
}

function OpenRocket(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ExhaustFlame width={38} length={110} />
      <Vehicle>
        <FinPair path="M38 38 62 22V54L38 92Z" color={PALETTE.coral} />
        <Nozzles offsets={[0]} diameter={44} height={30} />
        <Hull
          profile={[
            [28, 80],
            [236, 80],
          ]}
          tipY={310}
          bands={[[244, 310, PALETTE.coral]]}
        />
      </Vehicle>
      <rect x={-35} y={-236} width={70} height={204} rx={14} fill={PALETTE.navy} />
      <path d="M18-150Q31-146 31-134V-62Q31-48 10-48" fill="none" stroke={PALETTE.sky} strokeWidth={5} />
      <path d="M-22-80V-60Q-22-48-8-48" fill="none" stroke={PALETTE.gold} strokeWidth={5} />
      <Tank y={-231} height={88} color={PALETTE.sky} />
      <Group x={-2}>
        <Tank y={-139} height={68} color={PALETTE.gold} />
      </Group>
      <path d="M-14-52Q-14-64 0-64T14-52V-42L8-28H-8L-14-42Z" fill={PALETTE.metal} />
      <path d="M0-58Q13-46 4-28H-4Q-13-46 0-58Z" fill={PALETTE.orange} />
      <ellipse cy={-41} rx={3.5} ry={7} fill={PALETTE.cream} />
    </Group>
  );
}

export function RocketCutaway({ hasLeaderLines = true }: { hasLeaderLines?: boolean }): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#16277A', '#2456C4']} />
      <BlueprintGrid />
      <Glow x={200} y={250} radius={200} color={PALETTE.sky} opacity={0.4} />
      <OpenRocket x={112} y={352} rotation={42} />
      {hasLeaderLines && (
        <path
          d="M176 160 224 212M116 226 168 268M214 346 150 321M168 392 130 356"
          stroke={PALETTE.white}
          strokeWidth={1.5}
        />
      )}
      <Person
        x={342}
        y={436}
        scale={1.2}
        age="adult"
        pose="point"
        outfit="lab-coat"
        hairStyle="bun"
        skinTone="brown"
        hasGlasses
        isMirrored
      />
    </SceneFrame>
  );
}
