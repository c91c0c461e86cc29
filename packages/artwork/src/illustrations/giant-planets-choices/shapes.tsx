import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

export function Hexagon(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape path="M16 100 58 27H142L184 100 142 173H58Z" color={PALETTE.sky} depth={10} />
    </TileFrame>
  );
}

export function Triangle(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape path="M100 22 184 170H16Z" color={PALETTE.green} depth={10} />
    </TileFrame>
  );
}

export function Square(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape path="M30 30H170V170H30Z" color={PALETTE.violet} depth={10} />
    </TileFrame>
  );
}

export function Star(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape
        path="M100 16 125 72 186 78 140 119 153 179 100 148 47 179 60 119 14 78 75 72Z"
        color={PALETTE.gold}
        depth={8}
      />
    </TileFrame>
  );
}

export function Heart(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape
        path="M100 58C80 8 14 24 16 78 18 122 70 148 100 178 130 148 182 122 184 78 186 24 120 8 100 58Z"
        color={PALETTE.pink}
        depth={10}
      />
    </TileFrame>
  );
}
