import type { ReactElement, ReactNode } from 'react';
import { PALETTE } from '../core/palette';
import { Sky } from '../core/sky';
import { Star } from '../deep-sky/Star';
import { Pine } from '../scenery/plants';
import { Hills, Mountains, Rock } from '../scenery/terrain';
import { CARD_SIZE } from './card-art';

export function NightHills({ seed, children }: { seed: number; children?: ReactNode }): ReactElement {
  return (
    <g>
      <Mountains y={216} width={200} depth={30} height={44} peakCount={3} seed={seed} color="#3D3A9E" />
      <Hills y={228} width={200} depth={16} height={14} seed={seed} color="#1B1F5E" />
      <Pine x={18} y={234} scale={0.42} color="#1C6485" />
      <Pine x={184} y={236} scale={0.34} color="#1C6485" />
      {children}
    </g>
  );
}

export function MarsDesert({ skyColors, horizonY }: { skyColors: string[]; horizonY: number }): ReactElement {
  return (
    <g>
      <Sky {...CARD_SIZE} colors={skyColors} />
      <Star x={40} y={38} radius={9} color={PALETTE.cream} glowScale={6} />
      <Mountains
        y={horizonY}
        width={200}
        depth={40}
        height={48}
        peakCount={3}
        seed={horizonY}
        color="#DD7A5C"
        hasSnow={false}
      />
      <Hills y={horizonY + 16} width={200} depth={90} height={16} seed={horizonY} color="#D65A3C" />
      <Rock x={30} y={228} scale={0.8} color="#96383A" />
      <Rock x={170} y={220} scale={0.45} color="#96383A" />
    </g>
  );
}
