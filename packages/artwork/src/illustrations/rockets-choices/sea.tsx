import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { DroneShip } from '../../parts/rockets/DroneShip';
import { Palm } from '../../parts/scenery/plants';
import { Sailboat as SailboatPart } from '../../parts/scenery/Sailboat';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function SeaTile({ children }: { children: ReactNode }): ReactElement {
  return (
    <TileFrame>
      {children}
      <ShadedShape
        path="M10 152q15-10 30 0t30 0 30 0 30 0 30 0 30 0Q190 182 160 182H40Q10 182 10 152Z"
        color="#2F9BEA"
      />
    </TileFrame>
  );
}

export function Sailboat(): ReactElement {
  return (
    <SeaTile>
      <SailboatPart x={98} y={158} scale={1.45} />
    </SeaTile>
  );
}

export function FlatShip(): ReactElement {
  return (
    <SeaTile>
      <DroneShip x={100} y={132} scale={0.58} />
    </SeaTile>
  );
}

export function Iceberg(): ReactElement {
  return (
    <SeaTile>
      <ShadedShape path="M26 162 46 98 64 104 96 30 126 80 144 72 174 162Z" color="#E4FAFF">
        <path d="M96 30 104 100 88 162H174L144 72 126 80Z" fill={PALETTE.sky} fillOpacity={0.45} />
      </ShadedShape>
    </SeaTile>
  );
}

export function Island(): ReactElement {
  return (
    <SeaTile>
      <Palm x={96} y={136} />
      <ShadedShape path="M22 162Q100 90 178 162Z" color="#F5D08A" />
    </SeaTile>
  );
}

export function Whale(): ReactElement {
  return (
    <SeaTile>
      <path d="M130 70V48Q126 30 110 38M130 48Q134 30 150 38" fill="none" stroke={PALETTE.cyan} strokeWidth={6} />
      <ShadedShape
        path="M180 162C194 60 90 60 72 122Q50 130 46 104 66 96 64 76 46 78 40 90 30 78 12 80 14 100 30 104 28 150 60 162Z"
        color="#8A9BF5"
        depth={6}
      />
      <circle cx={144} cy={116} r={5} fill={PALETTE.night} />
      <path d="M146 134Q162 142 177 131" fill="none" stroke={PALETTE.night} strokeWidth={3} />
    </SeaTile>
  );
}
