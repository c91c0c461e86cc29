import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { AntennaDish, FoilBox, Truss } from './hardware';

/** About 190 × 150 units around the origin. The dish points up. */
export function Cassini(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Truss x={14} y={-24} length={110} width={4} />
      <circle cx={126} cy={-24} r={3.5} fill={PALETTE.gold} />
      <path d="M-14-18-72-44M-14-18-76 6" fill="none" stroke={PALETTE.metal} strokeWidth={1.2} />
      <path d="M-11 48-17 68H-2L-5 48ZM5 48 2 68H17L11 48Z" fill={PALETTE.midMetal} />
      <path d="M-16 40-36 48M16 40 36 48" fill="none" stroke="#565C9E" strokeWidth={10} />
      <FoilBox y={14} width={36} height={72} />
      <FoilBox y={-22} width={46} height={18} />
      <FoilBox x={-23} y={4} width={16} height={20} colors={[PALETTE.white, PALETTE.midMetal]} />
      <circle cx={-25} cy={4} r={4} fill={PALETTE.indigo} />
      <circle cx={20} cy={22} r={8} fill={PALETTE.cream} />
      <AntennaDish y={-30} scale={0.92} />
    </Group>
  );
}
