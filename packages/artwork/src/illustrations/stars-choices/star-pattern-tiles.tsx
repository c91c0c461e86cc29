import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Constellation } from '../../parts/deep-sky/Constellation';

export function Orion(): ReactElement {
  return (
    <TileFrame>
      <Constellation name="orion" x={102} y={100} unitsPerDegree={8.2} />
    </TileFrame>
  );
}

export function Leo(): ReactElement {
  return (
    <TileFrame>
      <Constellation name="leo" x={102} y={108} unitsPerDegree={5.8} />
    </TileFrame>
  );
}

export function BigDipper(): ReactElement {
  return (
    <TileFrame>
      <Constellation name="big-dipper" x={106} y={104} unitsPerDegree={5.2} scale={1.2} rotation={15} />
    </TileFrame>
  );
}

export function SouthernCross(): ReactElement {
  return (
    <TileFrame>
      <Constellation name="southern-cross" x={100} y={100} unitsPerDegree={19} scale={1.25} />
    </TileFrame>
  );
}

export function Cassiopeia(): ReactElement {
  return (
    <TileFrame>
      <Constellation name="cassiopeia" x={100} y={100} unitsPerDegree={9.6} scale={1.3} rotation={-12} />
    </TileFrame>
  );
}

export function Scorpius(): ReactElement {
  return (
    <TileFrame>
      <Constellation name="scorpius" x={100} y={100} unitsPerDegree={6.8} />
    </TileFrame>
  );
}
