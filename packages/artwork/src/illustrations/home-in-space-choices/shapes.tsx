import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

export function Ball(): ReactElement {
  return (
    <TileFrame>
      <Sphere x={100} y={100} radius={76} color={PALETTE.cream} haloColor="none" tilt={24}>
        <path d="M0-100C-130-90-130 90 0 100-60 60-60-60 0-100Z" fill={PALETTE.coral} />
        <path d="M0-100C130-90 130 90 0 100 60 60 60-60 0-100Z" fill={PALETTE.violet} />
        <ellipse rx={18} ry={100} fill={PALETTE.gold} />
      </Sphere>
    </TileFrame>
  );
}

export function Pancake(): ReactElement {
  return (
    <TileFrame>
      <ellipse cx={100} cy={116} rx={92} ry={40} fill={PALETTE.lightMetal} />
      <ellipse cx={100} cy={110} rx={76} ry={33} fill="#FFD98A" />
      <ellipse cx={100} cy={101} rx={75} ry={30} fill="#EBA24F" />
      <path d="M56 98Q60 82 102 82T148 102Q142 112 126 114V130Q120 138 114 130V117Q58 118 56 98Z" fill="#B8642F" />
      <ShadedShape path="M82 88 102 80 120 88V98L100 106 82 98Z" color="#FFEE94" />
    </TileFrame>
  );
}

export function Box(): ReactElement {
  return (
    <TileFrame>
      <path d="M100 26 168 58 100 92 32 58Z" fill="#FFD08A" />
      <path d="M32 58 100 92V176L32 140Z" fill="#EBA24F" />
      <path d="M168 58 100 92V176L168 140Z" fill="#B8744A" />
      <path d="M58 46 74 38 142 71V100L126 108V79Z" fill={PALETTE.cream} />
    </TileFrame>
  );
}

export function Doughnut(): ReactElement {
  return (
    <TileFrame>
      <circle cx={100} cy={103} r={50} fill="none" stroke="#EBA24F" strokeWidth={52} />
      <circle cx={99} cy={98} r={49} fill="none" stroke={PALETTE.pink} strokeWidth={40} />
      {createRange(12).map((index) => (
        <Group key={index} x={99} y={98} rotation={index * 30}>
          <path
            d={`M0 ${-40 - (index % 2) * 15}l7 ${(index % 3) * 4 - 4}`}
            fill="none"
            stroke={index % 3 === 0 ? PALETTE.cyan : PALETTE.cream}
            strokeWidth={4.5}
          />
        </Group>
      ))}
    </TileFrame>
  );
}
