import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { AntennaDish, FOIL_SHADE } from './hardware';

/** 165 × 110 units around the origin. The dish points up. */
export function NewHorizons(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-86} y={4} width={50} height={20} rx={3} fill="#565CA3" />
      <path d="M-87 4H-48M-87 11H-48M-87 18H-48M-87 25H-48" stroke={PALETTE.darkMetal} strokeWidth={2.4} />
      <rect x={-48} y={-1} width={7} height={30} rx={3} fill={PALETTE.metal} />
      <Gradient colors={[PALETTE.gold, FOIL_SHADE]}>
        <path d="M-42 0 36 16V52L-42 28Z" />
      </Gradient>
      <path d="M36 16 70-12V22L36 52Z" fill="#C4742E" />
      <path d="M-42 0-10-16 70-12 36 16Z" fill="#FFE08A" />
      <path d="M-34 7-16 11-30 22ZM8 30 28 21 26 42Z" fill={PALETTE.white} opacity={0.3} />
      <path d="M-10 18 4 21M-10 23 4 26M-10 28 4 31" stroke={PALETTE.lightMetal} strokeWidth={2.6} />
      <ellipse cx={54} cy={19} rx={8} ry={11} fill={PALETTE.lightMetal} />
      <ellipse cx={55} cy={19} rx={5} ry={8} fill={PALETTE.deepShadow} />
      <AntennaDish x={18} y={-2} scale={0.88} />
    </Group>
  );
}
