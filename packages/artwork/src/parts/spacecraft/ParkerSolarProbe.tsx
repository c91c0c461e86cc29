import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { FoilBox, SolarWing } from './hardware';

/** 155 × 150 units around the origin. The heat shield faces left. */
export function ParkerSolarProbe(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-50-74V74M36 0H90" stroke={PALETTE.metal} strokeWidth={1.6} />
      <circle cx={72} r={3} fill={PALETTE.white} />
      <circle cx={90} r={3.5} fill={PALETTE.gold} />
      <path d="M-50-34-12-16V16L-50 34Z" fill="#565CA3" />
      <path d="M-50-34-12-16-50-10-12 0-50 10-12 16-50 34" fill="none" stroke={PALETTE.metal} strokeWidth={1.8} />
      <SolarWing x={-2} y={-17} rotation={-36} length={44} width={15} panelCount={2} />
      <SolarWing x={-2} y={17} rotation={36} length={44} width={15} panelCount={2} />
      <FoilBox x={14} width={54} height={36} colors={[PALETTE.white, PALETTE.midMetal]} />
      <FoilBox x={14} y={2} width={18} height={14} />
      <ellipse cx={-51} rx={13} ry={54} fill="#4A4690" />
      <Gradient colors={[PALETTE.white, PALETTE.cream]}>
        <ellipse cx={-58} rx={12} ry={54} />
      </Gradient>
    </Group>
  );
}
