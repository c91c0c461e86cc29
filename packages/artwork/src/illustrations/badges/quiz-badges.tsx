import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CheckDisc, GoldStar } from '../../parts/scenery/symbols';
import { Badge } from './parts/Badge';

export function QuizRookie(): ReactElement {
  return (
    <Badge theme="quiz" tier="bronze">
      <rect x={-35} y={-42} width={70} height={88} rx={9} fill={PALETTE.cream} />
      <rect x={-16} y={-49} width={32} height={14} rx={6} fill={PALETTE.orange} />
      {[-18, 5, 28].map((y) => (
        <Group key={y} y={y}>
          <CheckDisc x={-17} scale={0.2} />
          <path d="M0 0H23" stroke={PALETTE.midMetal} strokeWidth={6} />
        </Group>
      ))}
    </Badge>
  );
}

export function Bullseye(): ReactElement {
  return (
    <Badge theme="quiz" tier="silver">
      {[46, 35, 23, 12].map((radius, index) => (
        <circle key={radius} r={radius} fill={index % 2 === 0 ? PALETTE.white : PALETTE.coral} />
      ))}
      <path d="M24-24V-38L38-52 39-39 52-38 38-24Z" fill={PALETTE.gold} />
      <path d="M0 0 36-36" stroke={PALETTE.indigo} strokeWidth={5} />
    </Badge>
  );
}

export function RightOn(): ReactElement {
  return (
    <Badge theme="quiz" tier="bronze">
      <circle r={47} fill={PALETTE.white} />
      <CheckDisc scale={0.88} />
    </Badge>
  );
}

export function BrightSpark(): ReactElement {
  return (
    <Badge theme="quiz" tier="silver">
      <Glow y={-14} radius={64} color={PALETTE.gold} />
      <ShadedShape path="M-15 26C-15 10-34 4-34-18a34 34 0 0 1 68 0C34 4 15 10 15 26Z" color={PALETTE.gold} />
      <path d="M-12 32H12M-8 42H8" stroke={PALETTE.lightMetal} strokeWidth={8} />
      <Sparkle x={0} y={-16} radius={20} />
    </Badge>
  );
}

export function AnswerAce(): ReactElement {
  return (
    <Badge theme="quiz" tier="cosmic">
      {[PALETTE.white, PALETTE.pink, PALETTE.cyan].map((color, index) => (
        <Group key={color} rotation={index * 120 - 90}>
          <ellipse rx={50} ry={19} fill="none" stroke={color} strokeWidth={4.5} />
          <circle cx={50} r={7} fill={color} />
        </Group>
      ))}
      <GoldStar scale={0.32} />
    </Badge>
  );
}

export function AllRounder(): ReactElement {
  const colors = [PALETTE.gold, PALETTE.coral, PALETTE.pink, PALETTE.violet, PALETTE.sky, PALETTE.green];
  return (
    <Badge theme="quiz" tier="gold">
      <circle r={50} fill={PALETTE.white} />
      {colors.map((color, index) => (
        <Group key={color} rotation={index * 60}>
          <path d="M0 0H44A44 44 0 0 1 22 38.1Z" fill={color} />
        </Group>
      ))}
      <circle r={20} fill={PALETTE.navy} />
      <GoldStar scale={0.3} />
    </Badge>
  );
}

export function MistakeMechanic(): ReactElement {
  return (
    <Badge theme="quiz" tier="silver">
      <Group rotation={40}>
        <ShadedShape
          path="M-10-54V-32L0-26 10-32V-54C34-44 32-14 10-6V44a10 10 0 0 1-20 0V-6C-32-14-34-44-10-54Z"
          color={PALETTE.white}
        >
          <rect x={-10} y={8} width={20} height={48} fill={PALETTE.orange} />
        </ShadedShape>
      </Group>
      <CheckDisc x={28} y={26} scale={0.4} />
    </Badge>
  );
}
