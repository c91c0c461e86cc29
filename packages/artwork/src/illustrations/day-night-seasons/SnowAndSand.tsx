import type { ReactElement } from 'react';
import { scatterPoints } from '../../parts/bodies/shapes';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Pine } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Mountains, Sea } from '../../parts/scenery/terrain';
import { AMARA, FINN } from '../planet-earth/parts/cast';
import { BirdFlock, DAY_SKY_COLORS, DaytimeSun } from '../planet-earth/parts/daylight';
import { Sailboat } from '../planet-earth/parts/Sailboat';
import { SnowFigure } from './parts/SnowFigure';

function WinterPanel(): ReactElement {
  return (
    <g>
      <Sky colors={['#5566D8', '#A9BDF8', '#FFE0EA']} width={200} height={320} />
      <DaytimeSun x={40} y={220} scale={0.45} />
      <Mountains y={300} width={200} height={84} peakCount={2} color="#8F96E8" depth={30} />
      <Pine x={172} y={312} scale={0.9} />
      <Pine x={128} y={306} scale={0.55} />
      <Gradient colors={[PALETTE.white, '#C4D0FA']}>
        <path d="M0 304Q90 288 200 312V440H0Z" />
      </Gradient>
      <SnowFigure x={138} y={382} />
      <Person
        {...FINN}
        x={50}
        y={384}
        pose="wave"
        outfit="winter-coat"
        hairStyle="beanie"
        clothingColor={PALETTE.coral}
        scale={1.15}
      />
      {scatterPoints(3, 46, 130).map(({ x, y, weight }) => (
        <circle key={x} cx={100 + x} cy={150 + y} r={1.2 + weight * 2} fill={PALETTE.white} fillOpacity={0.85} />
      ))}
    </g>
  );
}

function Sandcastle(props: TransformProps): ReactElement {
  return (
    <Group {...props}>
      <path d="M0-66V-92" fill="none" stroke="#8A5240" strokeWidth={2} />
      <path d="M1-92 20-85 1-78Z" fill={PALETTE.coral} />
      <ShadedShape
        path="M-44 0-40-48h7v7h7v-7h7v20h5V-68h7v7h4v-7h6v7h4v-7h7V-28h5V-48h7v7h7v-7h7L44 0Z"
        color="#F2B155"
        depth={3}
      >
        <path d="M-8 0V-14a8 8 0 0 1 16 0V0Z" fill="#B0703F" />
        <path d="M0-48v6M-30-28v5M30-28v5" fill="none" stroke="#B0703F" strokeWidth={5} />
      </ShadedShape>
    </Group>
  );
}

function SummerPanel(): ReactElement {
  return (
    <g>
      <Sky colors={DAY_SKY_COLORS} width={200} height={340} />
      <DaytimeSun x={96} y={140} scale={0.85} />
      <BirdFlock x={120} y={216} scale={0.8} />
      <Sea y={264} width={200} depth={80} color="#1FC0DC" />
      <Sailboat x={40} y={274} scale={0.34} />
      <path d="M0 322Q60 304 110 318T200 312" fill="none" stroke={PALETTE.white} strokeWidth={10} />
      <Gradient colors={['#FFE9B0', '#FFCB78']}>
        <path d="M0 324Q60 306 110 320T200 314V440H0Z" />
      </Gradient>
      <Sandcastle x={60} y={382} />
      <Person {...AMARA} x={150} y={384} pose="cheer" clothingColor={PALETTE.pink} isMirrored scale={1.15} />
    </g>
  );
}

export function SnowAndSand(): ReactElement {
  return (
    <SceneFrame>
      <WinterPanel />
      <Group x={200}>
        <Clip shape={<rect width={200} height={440} />}>
          <SummerPanel />
        </Clip>
      </Group>
      <path d="M200 0V440" fill="none" stroke={PALETTE.white} strokeWidth={4} />
    </SceneFrame>
  );
}
