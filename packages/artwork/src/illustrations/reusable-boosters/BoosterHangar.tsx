import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { FalconBooster } from '../../parts/rockets/FalconBooster';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CheckDisc, GoldStar } from '../../parts/scenery/symbols';

const FLIGHT_COUNT = 30;
const STARS_PER_ROW = 10;

function CeilingLamp(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#FFF3D660', '#FFF3D600']}>
        <path d="M-14 0H14L80 250H-80Z" />
      </Gradient>
      <path d="M0-130V-10" stroke={PALETTE.navy} strokeWidth={2.5} />
      <circle r={7} fill={PALETTE.cream} />
      <path d="M-19 0a19 16 0 0 1 38 0Z" fill={PALETTE.gold} />
    </Group>
  );
}

function FlightTally(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-16} y={-16} width={194} height={70} rx={10} fill={PALETTE.navy} />
      {createRange(FLIGHT_COUNT).map((index) => (
        <GoldStar
          key={index}
          x={(index % STARS_PER_ROW) * 18}
          y={Math.floor(index / STARS_PER_ROW) * 19}
          scale={0.15}
        />
      ))}
    </Group>
  );
}

export function BoosterHangar(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#14407A', '#2F9AB5', '#7AD6D0']} />
      {createRange(9).map((index) => (
        <path
          key={index}
          d={`M${index * 50} 340V0l25 44 25-44`}
          fill="none"
          stroke={PALETTE.navy}
          strokeOpacity={0.18}
          strokeWidth={4}
        />
      ))}
      <Gradient colors={[PALETTE.metal, PALETTE.darkMetal]}>
        <rect y={330} width={400} height={110} />
      </Gradient>
      <path d="M0 356H400" stroke={PALETTE.gold} strokeWidth={4} strokeDasharray="18 14" />
      <CeilingLamp x={56} y={140} />
      <CeilingLamp x={344} y={140} />
      <FlightTally x={119} y={160} />
      {[120, 290].map((x) => (
        <ShadedShape key={x} path={`M${x - 28} 342l12-64h32l12 64Z`} color={PALETTE.blue} />
      ))}
      <FalconBooster x={20} y={266} rotation={90} scale={16} phase="descent" />
      <Person
        x={62}
        y={426}
        scale={0.82}
        age="adult"
        pose="point"
        skinTone="brown"
        hairStyle="cap"
        clothingColor={PALETTE.orange}
      />
      <Person
        x={344}
        y={430}
        scale={0.82}
        age="adult"
        pose="hold"
        skinTone="light"
        hairStyle="bob"
        outfit="lab-coat"
        hasGlasses
        isMirrored
      >
        <rect x={-10} y={-30} width={28} height={36} rx={4} fill={PALETTE.indigo} />
        <CheckDisc x={4} y={-12} scale={0.2} isMirrored />
      </Person>
      <path d="M184 388v-9h24v9" fill="none" stroke={PALETTE.indigo} strokeWidth={4} />
      <ShadedShape path="M168 388H224V418H168Z" color={PALETTE.coral}>
        <path d="M168 399H224M196 397v6" stroke={PALETTE.cream} strokeWidth={3} />
      </ShadedShape>
    </SceneFrame>
  );
}
