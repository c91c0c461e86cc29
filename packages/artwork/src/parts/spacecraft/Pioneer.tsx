import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { AntennaDish, FoilBox } from './hardware';

/** 180 × 125 units around the origin. The dish points up. */
export function Pioneer(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-16 6-68 22-16 16M16 6 68 22 16 16M2 20 14 66" fill="none" stroke={PALETTE.metal} strokeWidth={1.6} />
      <circle cx={14} cy={66} r={3.5} fill={PALETTE.white} />
      {[false, true].map((isMirrored) => (
        <Group key={String(isMirrored)} isMirrored={isMirrored}>
          {[0, 1].map((index) => (
            <FoilBox
              key={index}
              x={70 + index * 12}
              y={22 + index * 3}
              rotation={14}
              width={11}
              height={15}
              colors={[PALETTE.metal, PALETTE.darkMetal]}
            />
          ))}
        </Group>
      ))}
      <path d="M-11 22H11L14 31H-14Z" fill={PALETTE.darkMetal} />
      <FoilBox y={11} width={42} height={25} />
      <rect x={-14} y={9} width={15} height={10} rx={1.5} fill={PALETTE.cream} />
      <AntennaDish />
    </Group>
  );
}
