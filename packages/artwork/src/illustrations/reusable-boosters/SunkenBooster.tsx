import type { ReactElement } from 'react';
import { Fish } from '../../parts/animals/Fish';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { FinPair, Nozzles } from '../../parts/rockets/fittings';
import { Hull } from '../../parts/rockets/Hull';
import { LIVERY } from '../../parts/rockets/livery';
import { Vehicle } from '../../parts/rockets/Vehicle';
import { Cloud } from '../../parts/scenery/Cloud';
import { GoldStar } from '../../parts/scenery/symbols';
import { Hills, Rock } from '../../parts/scenery/terrain';
import { Airplane } from '../../parts/scenery/vehicles';

function Seaweed(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M0 0Q-12-20 0-40T0-84M14 0Q26-16 16-32T20-58M-14 0Q-26-14-20-36"
        fill="none"
        stroke="#2FD0A0"
        strokeWidth={7}
      />
    </Group>
  );
}

function SpentStage(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Vehicle>
        <Nozzles offsets={[-17, 17]} diameter={30} height={30} />
        <FinPair path="M33 36 60 24V52L33 86Z" color={PALETTE.coral} />
        <Hull
          profile={[
            [28, 68],
            [250, 68],
          ]}
          color="#D5EAF7"
          bands={[
            [28, 48, LIVERY.carbon],
            [206, 228, PALETTE.coral],
          ]}
          seams={[100, 156]}
        >
          <path
            d="M-34 110q24 4 16 22t-16 18ZM34 170q-26 0-20 16t20 12ZM34 60Q6 66 16 84T34 96Z"
            fill={LIVERY.copper}
          />
        </Hull>
        <ellipse cy={250} rx={34} ry={10} fill={PALETTE.navy} />
      </Vehicle>
    </Group>
  );
}

export function SunkenBooster(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#5AB8F5', '#DDF6FF']} height={200} />
      <Cloud x={70} y={156} scale={0.7} />
      <Airplane x={270} y={138} scale={0.7} rotation={-6} />
      <Gradient colors={['#2FC4E0', '#1E74C8', '#22308F']}>
        <path d="M0 184q25-12 50 0t50 0 50 0 50 0 50 0 50 0 50 0 50 0V440H0Z" />
      </Gradient>
      <Gradient colors={['#FFFFFF40', '#FFFFFF00']}>
        <path d="M40 190H76L170 400H90ZM140 190H160L270 380H220ZM250 190H284L400 370H330Z" />
      </Gradient>
      <Hills y={392} color="#3F6AB8" seed={3} />
      <Seaweed x={300} y={392} scale={1.1} />
      <SpentStage x={62} y={376} rotation={74} scale={1.05} />
      <Hills y={416} height={26} color="#E3C79A" seed={1} />
      <Seaweed x={26} y={436} />
      <Seaweed x={372} y={440} scale={0.8} />
      <Rock x={280} y={424} />
      <GoldStar x={196} y={420} scale={0.26} rotation={20} color={PALETTE.coral} />
      <Fish x={352} y={282} color={PALETTE.orange} isMirrored />
      <Fish x={110} y={270} color={PALETTE.gold} rotation={16} />
      <Fish x={62} y={244} color={PALETTE.gold} scale={0.6} />
      <Fish x={226} y={240} color={PALETTE.pink} scale={0.7} />
      {createRange(4).map((index) => (
        <circle
          key={index}
          cx={314 + (index % 2) * 9}
          cy={256 - index * 16}
          r={3 + index}
          fill={PALETTE.white}
          fillOpacity={0.4}
        />
      ))}
    </SceneFrame>
  );
}
