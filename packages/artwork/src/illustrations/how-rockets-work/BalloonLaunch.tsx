import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Balloon } from '../../parts/everyday/Balloon';
import { Cloud } from '../../parts/scenery/Cloud';
import { Tree } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

function Fence(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-12H400M0-32H400" stroke="#E3D9F5" strokeWidth={5} />
      {createRange(17).map((index) => (
        <path key={index} d={`M${index * 24} 0v-42l7-8 7 8V0Z`} fill={PALETTE.cream} />
      ))}
    </Group>
  );
}

function Daisy(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0V20" stroke="#1E8F66" strokeWidth={2.5} />
      {createRange(6).map((index) => (
        <ellipse key={index} cy={-6} rx={3} ry={5} fill={PALETTE.white} transform={`rotate(${index * 60})`} />
      ))}
      <circle r={3.5} fill={PALETTE.gold} />
    </Group>
  );
}

export function BalloonLaunch(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#3B9BF0', '#8FDCFF', '#EAFBFF']} />
      <Glow x={30} y={60} radius={170} color={PALETTE.cream} />
      <Cloud x={80} y={165} scale={0.9} />
      <Cloud x={360} y={280} scale={0.6} />
      <Hills y={345} seed={3} color="#8ADFA8" />
      <Tree x={18} y={370} scale={1.7} />
      <Fence y={378} />
      <Hills y={385} height={16} seed={2} />
      <Group x={278} y={192} rotation={52} scale={1.25}>
        <path
          d="M0 86V104M0 113v12M-9 86Q-12 108-25 119q-11 6-12-4M9 86Q12 108 25 119q11 6 12-4"
          fill="none"
          stroke={PALETTE.white}
          strokeWidth={4}
        />
        <Balloon />
      </Group>
      <Person x={72} y={430} scale={1.45} pose="point" skinTone="dark" hairStyle="puffs" clothingColor={PALETTE.gold} />
      <Person
        x={300}
        y={420}
        scale={1.35}
        pose="jump"
        skinTone="light"
        hairStyle="spiky"
        hairColor="#D9692E"
        clothingColor={PALETTE.violet}
        isMirrored
      />
      <Daisy x={170} y={410} />
      <Daisy x={205} y={396} scale={0.7} />
      <Daisy x={374} y={416} />
      <Daisy x={128} y={422} scale={0.8} />
    </SceneFrame>
  );
}
