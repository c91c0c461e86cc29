import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Feather } from '../../parts/everyday/Feather';
import { Hammer } from '../../parts/everyday/Hammer';

export function RockHammer(): ReactElement {
  return (
    <TileFrame>
      <Hammer x={88} y={100} scale={1.9} rotation={25} />
    </TileFrame>
  );
}

export function BirdFeather(): ReactElement {
  return (
    <TileFrame>
      <Feather x={98} y={100} scale={2} rotation={30} />
    </TileFrame>
  );
}
