import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { CitySkyline } from '../../parts/scenery/buildings';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';
import { RadioWaves } from '../../parts/spacecraft/effects';
import { Sputnik as SputnikPart } from '../../parts/spacecraft/Sputnik';

function Radio(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M20-50 36-92" stroke={PALETTE.lightMetal} strokeWidth={2.5} />
      <ShadedShape path="M-38 0V-36Q-38-54-20-54H20Q38-54 38-36V0Z" color={PALETTE.coral} />
      <circle cx={-13} cy={-27} r={17} fill={PALETTE.cream} />
      <path d="M-23-34H-3M-26-27H0M-23-20H-3" stroke={PALETTE.orange} strokeWidth={2.5} />
      <rect x={10} y={-42} width={19} height={12} rx={3} fill={PALETTE.gold} />
      <circle cx={19} cy={-17} r={6} fill={PALETTE.cream} />
    </Group>
  );
}

export function Sputnik(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={11} tone="magenta" />
      <Glow x={190} y={190} radius={130} color={PALETTE.sky} opacity={0.45} />
      <RadioWaves x={190} y={196} rotation={96} count={6} spacing={24} halfAngle={34} />
      <SputnikPart x={246} y={176} rotation={-20} scale={1.35} />
      <CitySkyline y={410} seed={4} height={84} color="#38227F" />
      <Hills y={424} seed={8} height={22} color={PALETTE.deepShadow} />
      <Glow x={150} y={400} radius={90} color={PALETTE.gold} opacity={0.35} />
      <Radio x={176} y={424} scale={0.85} />
      <Person
        x={68}
        y={428}
        scale={1.35}
        pose="point"
        hairStyle="ponytail"
        skinTone="light"
        expression="wonder"
        clothingColor={PALETTE.green}
      />
    </SceneFrame>
  );
}
