import type { ReactElement } from 'react';
import { Pluto } from '../../parts/bodies/Pluto';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Specks } from '../../parts/scenery/Specks';
import { SunnyWindow } from '../../parts/scenery/SunnyWindow';

function Newspaper(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-52-36 0-28 52-36V32L0 40-52 32Z" color={PALETTE.white} />
      <path
        d="M0-28V40M10-14 42-19M10-3 42-8M10 8 42 3M10 19 42 14M-42 22-10 27"
        fill="none"
        stroke={PALETTE.midMetal}
        strokeWidth={2.5}
      />
      <path d="M-43-22-9-17V16L-43 11Z" fill={PALETTE.indigo} />
      <Sparkle x={-26} y={-3} radius={7} />
    </Group>
  );
}

function BreakfastTable(): ReactElement {
  return (
    <g>
      <rect y={356} width={400} height={84} fill={PALETTE.cream} />
      {createRange(10).map((index) => (
        <rect key={index} x={index * 42} y={356} width={21} height={84} fill={PALETTE.coral} fillOpacity={0.22} />
      ))}
      <path d="M0 378H400M0 418H400" fill="none" stroke={PALETTE.coral} strokeWidth={20} strokeOpacity={0.22} />
      <ellipse cx={104} cy={398} rx={58} ry={18} fill={PALETTE.white} />
      <ShadedShape path="M66 402 74 382Q92 372 110 384L106 406Z" color="#E8A558" />
      <ellipse cx={132} cy={376} rx={10} ry={13} fill="#F6D09A" />
      <path d="M120 378H144Q144 392 135 394L140 402H124L129 394Q120 392 120 378Z" fill={PALETTE.sky} />
      <path
        d="M200 380Q184 376 180 358M248 364C276 356 272 392 248 390"
        fill="none"
        stroke={PALETTE.blue}
        strokeWidth={7}
      />
      <ShadedShape path="M206 402C180 350 226 346 226 346S272 350 246 402Z" color={PALETTE.blue} />
      <circle cx={226} cy={344} r={5} fill={PALETTE.gold} />
      <ellipse cx={322} cy={408} rx={28} ry={7} fill={PALETTE.white} />
      <ShadedShape path="M304 382H340Q340 408 322 408T304 382Z" color={PALETTE.blue} />
    </g>
  );
}

export function VenetiaBreakfast(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2A8088', '#A5E0C4']} />
      <Specks seed={4} y={0} height={356} count={90} maxRadius={3} color="#D5F5DC" />
      <SunnyWindow x={22} y={120} scale={0.72} />
      <Person
        x={104}
        y={412}
        scale={1.9}
        pose="wave"
        outfit="dress"
        hairStyle="bob"
        skinTone="light"
        clothingColor={PALETTE.purple}
      />
      <Person
        x={326}
        y={458}
        scale={1.75}
        age="adult"
        pose="hold"
        isMirrored
        outfit="robe"
        hairStyle="bald"
        hairColor="#E7E9FF"
        skinTone="light"
        clothingColor="#8A4B3C"
        accessoryColor={PALETTE.white}
        hasBeard
        hasGlasses
      />
      <Newspaper x={290} y={316} rotation={-6} scale={0.9} />
      <BreakfastTable />
      <circle cx={152} cy={228} r={5} fill={PALETTE.cream} />
      <circle cx={167} cy={213} r={8} fill={PALETTE.cream} />
      <Inset x={222} y={172} radius={54}>
        <Pluto radius={37} />
      </Inset>
    </SceneFrame>
  );
}
