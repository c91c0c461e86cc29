import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { Saturn } from '../../parts/bodies/Saturn';
import { Tycho } from '../../parts/characters/Tycho';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Book } from '../../parts/everyday/Book';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Diploma } from '../../parts/scenery/symbols';
import { Badge } from './parts/Badge';
import { Magnifier, Trophy } from './parts/emblems';

export function FirstPage(): ReactElement {
  return (
    <Badge theme="learning" tier="bronze">
      <Book y={10} />
      <Sparkle x={0} y={-36} radius={17} color={PALETTE.gold} />
    </Badge>
  );
}

export function BookStack(): ReactElement {
  return (
    <Badge theme="learning" tier="silver">
      {[PALETTE.coral, PALETTE.gold, PALETTE.green].map((color, index) => (
        <Group key={color} x={index % 2 === 0 ? -3 : 4} y={30 - index * 23} isMirrored={index === 1}>
          <rect x={-38} y={-11} width={76} height={22} rx={7} fill={color} />
          <path d="M38-6H-22a6 6 0 0 0 0 12H38Z" fill={PALETTE.cream} />
        </Group>
      ))}
      <Moon y={-41} radius={14} />
    </Badge>
  );
}

export function StarReader(): ReactElement {
  return (
    <Badge theme="learning" tier="gold">
      <Tycho pose="read" scale={0.54} y={-2} />
    </Badge>
  );
}

export function CosmicScholar(): ReactElement {
  return (
    <Badge theme="learning" tier="cosmic">
      <Glow radius={60} color={PALETTE.cyan} />
      <Saturn y={-26} radius={22} />
      <Book y={29} scale={0.82} color={PALETTE.pink} />
    </Badge>
  );
}

export function FirstCertificate(): ReactElement {
  return (
    <Badge theme="learning" tier="bronze">
      <Diploma scale={0.92} rotation={-7} />
    </Badge>
  );
}

export function SpaceGraduate(): ReactElement {
  return (
    <Badge theme="learning" tier="gold">
      <path d="M-30-4V24Q0 42 30 24V-4Z" fill={PALETTE.metal} />
      <ShadedShape path="M0-40 54-14 0 12-54-14Z" color={PALETTE.white} />
      <path d="M0-15 40-7V16" fill="none" stroke={PALETTE.gold} strokeWidth={4} />
      <path d="M40 10 47 32H33Z" fill={PALETTE.gold} />
    </Badge>
  );
}

export function TopOfTheClass(): ReactElement {
  return (
    <Badge theme="learning" tier="cosmic">
      <Trophy />
    </Badge>
  );
}

export function FlawlessExam(): ReactElement {
  return (
    <Badge theme="learning" tier="gold">
      <path d="M-28-38H28L48-10 0 48-48-10Z" fill={PALETTE.cyan} />
      <path d="M18-10H48L0 48ZM0-38H28L18-10Z" fill={PALETTE.sky} />
      <path d="M0-38 18-10H-18ZM-28-38-18-10H-48Z" fill={PALETTE.white} />
      <path d="M-18-10H18L0 48Z" fill="#C4FAFF" />
    </Badge>
  );
}

export function YoungScientist(): ReactElement {
  return (
    <Badge theme="learning" tier="silver">
      <ShadedShape path="M-11-40H11V-14L37 30Q42 42 28 42H-28Q-42 42-37 30L-11-14Z" color={PALETTE.white}>
        <path d="M-40 10Q-16 0 0 8T40 6V44H-40Z" fill={PALETTE.green} />
      </ShadedShape>
      <path d="M-14-40H14" stroke={PALETTE.gold} strokeWidth={8} />
      <Sparkle x={-8} y={25} radius={10} />
      <circle cx={14} cy={22} r={4} fill={PALETTE.white} />
      <circle cy={-8} r={4} fill={PALETTE.green} />
      <Sparkle x={34} y={-32} radius={10} color={PALETTE.cyan} />
    </Badge>
  );
}

export function WordFinder(): ReactElement {
  return (
    <Badge theme="learning" tier="silver">
      <Magnifier y={-3}>
        <Book scale={0.54} color={PALETTE.purple} />
      </Magnifier>
    </Badge>
  );
}
