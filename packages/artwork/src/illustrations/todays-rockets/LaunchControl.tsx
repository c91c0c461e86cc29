import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { LaunchTower } from '../../parts/rockets/LaunchTower';
import { Vulcan } from '../../parts/rockets/Vulcan';
import { Cloud } from '../../parts/scenery/Cloud';
import { CheckDisc } from '../../parts/scenery/symbols';
import { Hills } from '../../parts/scenery/terrain';

function PadWindow(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-6} y={-6} width={372} height={272} rx={26} fill={PALETTE.darkMetal} />
      <Clip shape={<rect width={360} height={260} rx={20} />}>
        <Sky width={360} height={260} colors={['#2F7BE8', '#7CD0FA', '#DDF6FF']} />
        <Cloud x={60} y={130} scale={0.6} />
        <Cloud x={310} y={110} scale={0.5} />
        <Hills y={236} width={360} height={14} depth={30} />
        <LaunchTower x={204} y={232} scale={0.85} levelCount={7} armLength={14} color={PALETTE.coral} />
        <Vulcan x={236} y={232} scale={2.6} />
      </Clip>
    </Group>
  );
}

function Console(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-30} radius={62} color={PALETTE.green} opacity={0.35} />
      <path d="M0-10V0M-14 0H14" stroke={PALETTE.darkMetal} strokeWidth={6} />
      <rect x={-33} y={-52} width={66} height={44} rx={7} fill={PALETTE.navy} stroke={PALETTE.metal} strokeWidth={4} />
      <CheckDisc y={-30} scale={0.32} />
    </Group>
  );
}

export function LaunchControl(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.navy, '#3A3A9A']} />
      <PadWindow x={20} y={44} />
      <Person
        x={62}
        y={432}
        scale={1.35}
        age="adult"
        pose="wave"
        skinTone="tan"
        hairStyle="hijab"
        clothingColor={PALETTE.violet}
        accessoryColor={PALETTE.pink}
      />
      <Person
        x={164}
        y={446}
        scale={1.35}
        age="adult"
        pose="cheer"
        skinTone="dark"
        hairStyle="short"
        clothingColor={PALETTE.gold}
        hasGlasses
      />
      <Person
        x={338}
        y={434}
        scale={1.35}
        age="adult"
        pose="point"
        skinTone="light"
        hairStyle="ponytail"
        hairColor="#D9692E"
        clothingColor={PALETTE.green}
        isMirrored
      />
      <rect y={392} width={400} height={48} fill={PALETTE.indigo} />
      <rect y={384} width={400} height={46} fill={PALETTE.lightMetal} />
      {[50, 150, 250, 350].map((x) => (
        <Console key={x} x={x} y={418} />
      ))}
    </SceneFrame>
  );
}
