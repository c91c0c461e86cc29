import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { AntennaDish, FoilBox, SolarFan } from './hardware';

/** 195 × 80 units around the origin. */
export function Lucy(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <SolarFan x={-57} />
      <SolarFan x={57} />
      <path d="M-57 0H57M0-16V-28" stroke={PALETTE.lightMetal} strokeWidth={3} />
      <FoilBox width={26} height={36} colors={[PALETTE.white, PALETTE.midMetal]} />
      <FoilBox y={-29} width={20} height={12} />
      <circle cx={-3} cy={-29} r={3.4} fill={PALETTE.indigo} />
      <AntennaDish y={16} rotation={180} scale={0.34} />
    </Group>
  );
}
