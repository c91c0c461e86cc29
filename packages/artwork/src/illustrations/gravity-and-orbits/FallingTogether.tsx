import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Apple } from '../../parts/everyday/Apple';
import { Book } from '../../parts/everyday/Book';
import { Porthole } from '../../parts/spacecraft/Porthole';

function Locker(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect width={72} height={62} rx={9} fill={PALETTE.lightMetal} />
      <rect x={9} y={10} width={34} height={22} rx={4} fill={PALETTE.indigo} />
      <path d="M13 24l7-7 6 9 6-8 7 3" fill="none" stroke={PALETTE.green} strokeWidth={2} />
      <circle cx={57} cy={15} r={4} fill={PALETTE.coral} />
      <circle cx={57} cy={28} r={4} fill={PALETTE.gold} />
      <path d="M14 48H58" stroke={PALETTE.blue} strokeWidth={5} />
    </Group>
  );
}

export function FallingTogether(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#6F72C9', '#BFC3F2', '#9A9CE0']} />
      <path d="M0 0H400V104H0ZM0 384H400V440H0Z" fill={PALETTE.indigo} fillOpacity={0.45} />
      <path
        d="M70 104V384M200 104V384M330 104V384M0 244H400"
        stroke={PALETTE.indigo}
        strokeOpacity={0.12}
        strokeWidth={3}
      />
      {createRange(5).map((index) => (
        <Group key={index} x={4 + index * 80}>
          <Locker y={30} opacity={0.35} />
          <Locker y={394} />
        </Group>
      ))}
      <path
        d="M0 132C20 108 44 112 46 126S22 140 28 124 74 112 92 126 130 128 134 104"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={4}
      />
      <path d="M4 190H18V290H4" fill="none" stroke={PALETTE.blue} strokeWidth={6} />
      <Porthole x={298} y={212} radius={78} rimColor={PALETTE.white}>
        <Sparkle x={-42} y={-64} />
        <Sparkle x={36} y={-76} radius={4} />
        <Earth x={36} y={86} radius={134} />
      </Porthole>
      <Person
        x={178}
        y={346}
        rotation={-26}
        scale={1.55}
        age="adult"
        pose="jump"
        skinTone="dark"
        hairStyle="curly"
        clothingColor={PALETTE.coral}
      />
      <Apple x={62} y={336} rotation={-20} />
      <Book x={318} y={340} rotation={18} scale={0.75} color={PALETTE.purple} />
      <Sphere x={196} y={150} radius={12} color={PALETTE.sky} />
      <Sphere x={218} y={130} radius={6} color={PALETTE.sky} />
      <Sphere x={250} y={324} radius={8} color={PALETTE.sky} />
    </SceneFrame>
  );
}
