import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { PALETTE } from '../core/palette';
import { Sky } from '../core/sky';

export function TiledWall({ colors }: { colors: string[] }): ReactElement {
  return (
    <g>
      <Sky colors={colors} />
      {createRange(11).map((index) => (
        <path
          d={`M${index * 44 + 2} 0V440M0 ${index * 44}H400`}
          fill="none"
          stroke={PALETTE.white}
          strokeWidth={2}
          key={index}
          strokeOpacity={0.2}
        />
      ))}
    </g>
  );
}
