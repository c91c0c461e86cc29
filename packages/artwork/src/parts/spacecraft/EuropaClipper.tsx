import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { FoilBox, SolarWing, StationModule } from './hardware';

/** 195 × 85 units around the origin, with radar antennas on its wings. */
export function EuropaClipper(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[false, true].map((isMirrored) => (
        <Group key={String(isMirrored)} isMirrored={isMirrored}>
          <path d="M38-16V-27M31-27H45M70-16V-27M63-27H77M54-42V42" stroke={PALETTE.lightMetal} strokeWidth={1.4} />
          <SolarWing x={11} length={86} width={33} panelCount={5} />
        </Group>
      ))}
      <path d="M-8 28-16 38M8 28 16 38" stroke={PALETTE.darkMetal} strokeWidth={4} />
      <StationModule y={3} width={60} height={21} rotation={270} />
      <FoilBox y={-31} width={24} height={17} />
      <circle r={17} fill={PALETTE.white} />
      <Gradient colors={[PALETTE.midMetal, PALETTE.white]} direction="diagonal">
        <circle r={14} />
      </Gradient>
      <path d="M0 0V-14M0 0 12 7M0 0-12 7" stroke={PALETTE.darkMetal} strokeWidth={1.4} />
      <circle r={3} fill={PALETTE.gold} />
    </Group>
  );
}
