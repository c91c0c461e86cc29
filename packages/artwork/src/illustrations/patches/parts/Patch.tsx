import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../../parts/core/frames';
import { createRange } from '../../../parts/core/geometry';
import { Clip } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { Sky, Starfield } from '../../../parts/core/sky';

const STITCH_COUNT = 96;
const TWILL_PATH = createRange(50)
  .map((index) => `M${index * 4} 0 0 ${index * 4}M200 ${index * 4} ${index * 4} 200`)
  .join('');

type PatchProps = { rimColor: string; skyColors: string[]; seed: number; children: ReactNode };

/** `children` use tile coordinates and show within a radius of 80 around (100, 100). */
export function Patch({ rimColor, skyColors, seed, children }: PatchProps): ReactElement {
  return (
    <TileFrame>
      <Clip shape={<circle cx={100} cy={100} r={84} />}>
        <Sky colors={skyColors} width={200} height={200} />
        <Starfield seed={seed} starCount={40} width={200} height={200} />
        {children}
        <path d={TWILL_PATH} stroke={PALETTE.white} strokeOpacity={0.06} />
      </Clip>
      <g transform="translate(100 100)" fill="none">
        <circle r={80} stroke={PALETTE.deepShadow} strokeOpacity={0.5} strokeWidth={5} />
        <circle r={89} stroke={rimColor} strokeWidth={18} />
        {createRange(STITCH_COUNT).map((index) => (
          <path
            key={index}
            d="M81 0 97.4 4"
            transform={`rotate(${(index * 360) / STITCH_COUNT})`}
            stroke={PALETTE.shadow}
            strokeOpacity={0.15}
            strokeWidth={1.3}
          />
        ))}
        <circle r={96.5} stroke={PALETTE.shadow} strokeOpacity={0.2} strokeWidth={3} />
        <circle r={88} stroke={PALETTE.white} strokeOpacity={0.9} strokeWidth={2.4} strokeDasharray="7 8.36" />
      </g>
    </TileFrame>
  );
}
