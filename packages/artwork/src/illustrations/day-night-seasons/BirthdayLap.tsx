import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Confetti } from '../../parts/scenery/Confetti';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function PartyHat(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-24 0 0-60 24 0Q0 10-24 0Z" color={PALETTE.pink}>
        <path d="M-24-6 20-22M-16-28 14-40" fill="none" stroke={PALETTE.cream} strokeWidth={6} />
      </ShadedShape>
      <circle cy={-61} r={7} fill={PALETTE.gold} />
    </Group>
  );
}

function FinishFlag(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0V-92" fill="none" stroke={PALETTE.white} strokeWidth={4} />
      {createRange(15).map((index) => (
        <rect
          key={index}
          x={2 + (index % 5) * 10}
          y={-92 + Math.floor(index / 5) * 10 + Math.sin(index % 5) * 2}
          width={10}
          height={10}
          fill={index % 2 === 0 ? PALETTE.white : PALETTE.navy}
        />
      ))}
    </Group>
  );
}

export function BirthdayLap(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={24} tone="magenta" />
      <OrbitPath x={200} y={262} radius={134} width={26} color={PALETTE.violet} opacity={0.3} />
      <OrbitPath x={200} y={262} radius={134} width={2} isDashed opacity={0.9} />
      <Sun x={200} y={262} radius={54} coronaScale={2.3} />
      {[20, 280, 200].map((rotation) => (
        <Group key={rotation} x={200} y={262} rotation={rotation}>
          <Arrow
            from={getPolarPoint(134, -70)}
            to={getPolarPoint(134, -110)}
            bend={-8}
            color={PALETTE.cyan}
            width={6}
          />
        </Group>
      ))}
      <FinishFlag x={330} y={232} rotation={8} />
      <Earth x={304} y={346} radius={52} lightAngle={219} />
      <PartyHat x={316} y={302} rotation={14} scale={0.9} />
      <Confetti x={308} y={340} radius={86} rotation={70} />
      <Tycho x={58} y={384} scale={0.38} pose="cheer" rotation={-10} />
      <Confetti x={58} y={380} radius={62} scale={0.9} />
    </SceneFrame>
  );
}
