import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Hubble as HubblePart } from '../../parts/spacecraft/Hubble';
import { InternationalSpaceStation } from '../../parts/spacecraft/InternationalSpaceStation';
import { Satellite as SatellitePart } from '../../parts/spacecraft/Satellite';
import { Sputnik as SputnikPart } from '../../parts/spacecraft/Sputnik';
import { Tiangong as TiangongPart } from '../../parts/spacecraft/Tiangong';

export function Iss(): ReactElement {
  return (
    <TileFrame>
      <InternationalSpaceStation x={100} y={100} rotation={-14} scale={0.9} />
    </TileFrame>
  );
}

export function Tiangong(): ReactElement {
  return (
    <TileFrame>
      <TiangongPart x={102} y={108} rotation={-14} scale={0.94} />
    </TileFrame>
  );
}

export function Sputnik(): ReactElement {
  return (
    <TileFrame>
      <SputnikPart x={88} y={106} rotation={-28} scale={0.98} />
    </TileFrame>
  );
}

export function Satellite(): ReactElement {
  return (
    <TileFrame>
      <SatellitePart x={100} y={98} rotation={-28} />
    </TileFrame>
  );
}

export function Hubble(): ReactElement {
  return (
    <TileFrame>
      <HubblePart x={100} y={102} rotation={-28} scale={1.08} />
    </TileFrame>
  );
}
