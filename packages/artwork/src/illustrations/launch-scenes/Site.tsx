import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

/** A map pin on a coast. */
export function Site(): ReactElement {
  return (
    <TileFrame>
      <Sky width={200} height={200} colors={[PALETTE.sky, PALETTE.blue]} />
      <path
        d="M-10-10H70Q50 50 110 84 176 126 140 210H-10Z"
        fill={PALETTE.green}
        stroke={PALETTE.cream}
        strokeWidth={9}
      />
      <ellipse cx={104} cy={166} rx={28} ry={8} fill={PALETTE.shadow} fillOpacity={0.3} />
      <ShadedShape path="M100 166Q54 112 54 80a46 46 0 0 1 92 0Q146 112 100 166Z" color={PALETTE.coral} depth={8}>
        <circle cx={100} cy={80} r={18} fill={PALETTE.white} />
      </ShadedShape>
    </TileFrame>
  );
}
