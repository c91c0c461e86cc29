import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Confetti } from '../../parts/scenery/Confetti';
import { Interior } from '../../parts/scenery/Interior';

function RingImage(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(24).map((index) => (
        <Glow key={index} {...getPolarPoint(50, index * 15)} radius={36} color="#F0501E" opacity={0.65} />
      ))}
      {createRange(24).map((index) => (
        <Glow key={index} {...getPolarPoint(47, index * 15)} radius={17} color="#FF9A2E" opacity={0.5} />
      ))}
      {createRange(11).map((index) => (
        <Glow key={index} {...getPolarPoint(47, 30 + index * 13)} radius={20} color="#FFF0A8" opacity={0.7} />
      ))}
    </Group>
  );
}

export function FirstPicture({ hasLeaderLines = true }: { hasLeaderLines?: boolean }): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#22308C', '#4A6FD6']} floorColor="#39429E" floorY={384} />
      <path d="M100 0V120M300 0V120" stroke={PALETTE.darkMetal} strokeWidth={4} />
      <rect x={40} y={118} width={320} height={190} rx={16} fill="#0D0620" stroke={PALETTE.metal} strokeWidth={7} />
      <RingImage x={200} y={210} />
      {hasLeaderLines && <path d="M204 206 272 174M132 264 166 248" stroke={PALETTE.white} strokeWidth={1.5} />}
      <Confetti x={200} y={400} radius={80} />
      <Person
        x={54}
        y={434}
        scale={0.92}
        age="adult"
        pose="cheer"
        hairStyle="long"
        skinTone="light"
        clothingColor={PALETTE.coral}
      />
      <Person
        x={146}
        y={436}
        scale={0.86}
        age="adult"
        pose="point"
        hairStyle="curly"
        skinTone="dark"
        clothingColor={PALETTE.gold}
        hasGlasses
      />
      <Person
        x={258}
        y={436}
        scale={0.86}
        age="adult"
        pose="wave"
        isMirrored
        hairStyle="hijab"
        skinTone="brown"
        outfit="lab-coat"
        accessoryColor={PALETTE.pink}
      />
      <Person x={346} y={434} scale={0.92} age="adult" pose="cheer" isMirrored clothingColor={PALETTE.green} />
    </SceneFrame>
  );
}
