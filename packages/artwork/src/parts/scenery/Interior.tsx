import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sky } from '../core/sky';
import { darkenColor, lightenColor } from './colors';

type InteriorProps = { wallColors: string[]; floorColor: string; floorY: number };

export function Interior({ wallColors, floorColor, floorY }: InteriorProps): ReactElement {
  return (
    <g>
      <Sky colors={wallColors} />
      {createRange(8).map((index) => (
        <rect key={index} x={12 + index * 50} width={25} height={floorY} fill={PALETTE.white} opacity={0.05} />
      ))}
      <Gradient colors={[floorColor, darkenColor(floorColor)]}>
        <rect y={floorY} width={400} height={440 - floorY} />
      </Gradient>
      {createRange(7).map((index) => (
        <path
          key={index}
          d={`M${20 + index * 60} ${floorY}L${index * 86 - 58} 440`}
          stroke={PALETTE.shadow}
          strokeWidth={1.5}
          opacity={0.15}
        />
      ))}
      <rect y={floorY - 8} width={400} height={9} fill={lightenColor(floorColor)} />
    </g>
  );
}
