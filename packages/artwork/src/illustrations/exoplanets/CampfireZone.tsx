import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { Mottling } from '../../parts/bodies/surface';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Pine } from '../../parts/scenery/plants';

function Campfire(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-34} radius={120} color={PALETTE.orange} />
      <path d="M-30 0 28-14M30 0-28-14" stroke="#8A5240" strokeWidth={12} />
      <path d="M0-10C-46-14-28-54-20-62Q-16-48-10-50-14-78 6-96 4-70 22-58C36-40 34-12 0-10Z" fill="#FF6B3D" />
      <path d="M0-11C-26-16-12-40 2-58 4-42 30-18 0-11Z" fill={PALETTE.gold} />
      <Sparkle x={-16} y={-92} radius={4} color={PALETTE.gold} />
      <Sparkle x={24} y={-82} radius={3} color={PALETTE.gold} />
    </Group>
  );
}

export function CampfireZone(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={46} tone="blue" />
      <Gradient colors={['#3DDC9700', '#3DDC9755', '#3DDC9733']}>
        <path d="M168 60Q200 220 184 380H282Q300 220 270 60Z" />
      </Gradient>
      <Sun x={26} y={186} radius={54} />
      <Sphere x={132} y={190} radius={27} color="#F0603D" lightAngle={180}>
        <Mottling seed={2} count={18} maxRadius={20} color={PALETTE.gold} />
      </Sphere>
      <Earth x={234} y={190} radius={31} lightAngle={180} />
      <Sphere x={338} y={190} radius={27} color="#BFE8FF" lightAngle={180}>
        <Mottling seed={5} count={16} maxRadius={24} color={PALETTE.white} />
      </Sphere>
      <Gradient colors={['#F0783D', '#D98A4A', '#35B583', '#7FC4C9', '#DDEBFF']} direction="horizontal">
        <path d="M0 372Q200 350 400 372V440H0Z" />
      </Gradient>
      <Pine x={384} y={374} color="#8FBCE0" scale={0.8} />
      <Campfire x={46} y={410} />
      <Person
        x={134}
        y={414}
        scale={1.15}
        pose="walk"
        expression="wonder"
        skinTone="light"
        clothingColor={PALETTE.coral}
        hairStyle="spiky"
      />
      <path d="M106 312q-8 12 0 12t0-12M164 306q-8 12 0 12t0-12" fill={PALETTE.cyan} />
      <Person
        x={234}
        y={414}
        scale={1.15}
        pose="cheer"
        isMirrored
        skinTone="dark"
        hairStyle="puffs"
        clothingColor={PALETTE.gold}
      />
      <Person
        x={338}
        y={414}
        scale={1.15}
        isMirrored
        expression="wonder"
        outfit="winter-coat"
        hairStyle="beanie"
        clothingColor={PALETTE.violet}
      />
      <path fill="none" d="M304 330l-4 6 4 6-4 6M372 330l4 6-4 6 4 6" stroke={PALETTE.white} strokeWidth={2} />
    </SceneFrame>
  );
}
