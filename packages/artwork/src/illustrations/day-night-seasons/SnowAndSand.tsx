import type { ReactElement } from 'react';
import { scatterPoints } from '../../parts/bodies/shapes';
import { Person } from '../../parts/characters/Person';
import { AMARA, FINN } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Clip, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { BirdFlock, DAY_SKY_COLORS, DaytimeSun } from '../../parts/scenery/daylight';
import { Pine } from '../../parts/scenery/plants';
import { Sailboat } from '../../parts/scenery/Sailboat';
import { Sandcastle } from '../../parts/scenery/Sandcastle';
import { SnowFigure } from '../../parts/scenery/SnowFigure';
import { Mountains, Sea } from '../../parts/scenery/terrain';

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
