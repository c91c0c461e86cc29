import type { ReactElement } from 'react';
import { Comet } from '../../parts/bodies/Comet';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';

function Tower(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(3).map((level) => (
        <Group key={level} y={-level * 42} scale={1 - level * 0.16}>
          <rect x={-32} y={-34} width={64} height={36} fill="#C4475B" />
          <path d="M-17-20v12M0-20v12M17-20v12" fill="none" stroke={PALETTE.gold} strokeWidth={7} />
          <path d="M-58-40Q-30-32-16-54H16Q30-32 58-40 50-26 34-26H-34Q-50-26-58-40Z" fill="#232566" />
        </Group>
      ))}
      <path d="M0-120v-16" fill="none" stroke={PALETTE.gold} strokeWidth={3} />
    </Group>
  );
}

export function BroomStar(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0E1248', '#2F2F94', '#B56AB0', '#FFC0A0']} />
      <Starfield seed={611} height={280} />
      <Comet x={168} y={238} radius={13} tailAngle={-42} tailLength={250} />
      <Mountains y={372} height={86} peakCount={5} color="#8A68BF" hasSnow={false} />
      <path d="M10 346H130M220 334H330M150 360H260" fill="none" stroke="#F3C4DC" strokeWidth={10} strokeOpacity={0.5} />
      <Hills y={400} height={36} color="#4D3C96" />
      <Tower x={322} y={404} />
      <path d="M0 396Q100 380 200 414T400 410V440H0Z" fill="#2A2468" />
      <Person
        x={72}
        y={416}
        scale={1.05}
        age="adult"
        pose="point"
        outfit="robe"
        hairStyle="bun"
        hairColor="#241A40"
        clothingColor="#2FB4A0"
        hasBeard
        expression="wonder"
      />
      <Pine x={236} y={424} scale={0.6} color="#2B4F86" />
    </SceneFrame>
  );
}
