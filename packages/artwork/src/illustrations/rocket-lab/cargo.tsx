import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Tycho } from '../../parts/characters/Tycho';
import { TileFrame } from '../../parts/core/frames';
import { TeddyBear } from '../../parts/everyday/TeddyBear';
import { MarsRover } from '../../parts/landers/MarsRover';

export function CargoTeddy(): ReactElement {
  return (
    <TileFrame>
      <TeddyBear x={100} y={102} />
    </TileFrame>
  );
}

export function CargoAstronaut(): ReactElement {
  return (
    <TileFrame>
      <Astronaut x={100} y={192} scale={1.38} visor="clear" />
    </TileFrame>
  );
}

export function CargoRover(): ReactElement {
  return (
    <TileFrame>
      <MarsRover x={100} y={155} scale={1.05} />
    </TileFrame>
  );
}

export function CargoTycho(): ReactElement {
  return (
    <TileFrame>
      <Tycho x={100} y={96} scale={0.82} pose="cheer" />
    </TileFrame>
  );
}
