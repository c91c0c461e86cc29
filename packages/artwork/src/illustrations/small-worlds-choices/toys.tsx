import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { RubberDuck } from '../../parts/everyday/RubberDuck';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

export function Duck(): ReactElement {
  return (
    <TileFrame>
      <RubberDuck x={94} y={106} scale={1.7} />
    </TileFrame>
  );
}

export function Ball(): ReactElement {
  return (
    <TileFrame>
      <Sphere x={100} y={100} radius={76} color={PALETTE.white} haloColor="none">
        <path d="M-20-30Q-80-50-110 10L-90-90-30-110Q-44-70-20-30Z" fill={PALETTE.coral} />
        <path d="M-20-30Q20-90 70-84L110 10Q50-46-20-30Z" fill={PALETTE.blue} />
        <path d="M-20-30Q60 20 56 100H-50Q-60 30-20-30Z" fill={PALETTE.gold} />
        <circle cx={-20} cy={-30} r={13} fill={PALETTE.green} />
      </Sphere>
    </TileFrame>
  );
}

export function Boat(): ReactElement {
  return (
    <TileFrame>
      <path d="M100 22V140" fill="none" stroke="#C98555" strokeWidth={6} />
      <ShadedShape path="M108 26Q160 70 166 122H108Z" color={PALETTE.white} />
      <path d="M92 46V122H38Z" fill={PALETTE.sky} />
      <ShadedShape path="M18 134H182Q170 178 136 178H64Q30 178 18 134Z" color={PALETTE.coral} depth={8} />
    </TileFrame>
  );
}
