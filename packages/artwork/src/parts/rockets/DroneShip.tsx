import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** A landing barge, 300 units wide, with its origin at the center of the deck's target. */
export function DroneShip(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-160 40Q-120 30-80 38T0 38 80 38 160 40Q120 52 0 52T-160 40Z" fill={PALETTE.white} fillOpacity={0.45} />
      <path d="M-150 20H150L142 42H-142Z" fill={PALETTE.indigo} />
      <path d="M-118-20H118L150 20H-150Z" fill="#8186BD" />
      <path d="M-149 21H149" stroke={PALETTE.gold} strokeWidth={3} />
      <ellipse rx={78} ry={15} fill="none" stroke={PALETTE.white} strokeWidth={2.5} />
      <ellipse rx={46} ry={8.5} fill="none" stroke={PALETTE.gold} strokeWidth={2.5} />
      <ShadedShape path="M-134-24H-102V8H-134Z" color={PALETTE.blue} />
      <ShadedShape path="M102-18H134V8H102Z" color={PALETTE.lightMetal} />
      <path
        d="M-127-19V3M-119-19V3M-111-19V3M110-13V3M118-13V3M126-13V3"
        stroke={PALETTE.shadow}
        strokeOpacity={0.25}
        strokeWidth={2}
      />
      <circle cx={117} cy={-24} r={7} fill={PALETTE.white} />
      <path d="M-120 32H130" stroke={PALETTE.darkMetal} strokeWidth={4} strokeDasharray="0.1 30" />
    </Group>
  );
}
