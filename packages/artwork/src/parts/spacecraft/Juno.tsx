import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { FOIL_SHADE, SolarWing } from './hardware';

/** Seen from the front, with three wings that reach 98 units from the origin. */
export function Juno(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[30, 150].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          <SolarWing x={19} length={74} width={25} panelCount={4} />
        </Group>
      ))}
      <SolarWing y={-19} rotation={270} length={56} width={25} />
      <path d="M-11-75 0-97 11-75M-6-85H6" fill="none" stroke={PALETTE.gold} strokeWidth={2.2} />
      <Gradient colors={[PALETTE.gold, FOIL_SHADE]} direction="diagonal">
        <path d="M-25 0-12.5-22H12.5L25 0 12.5 22H-12.5Z" />
      </Gradient>
      <circle r={17} fill={PALETTE.white} />
      <Gradient colors={[PALETTE.midMetal, PALETTE.white]} direction="diagonal">
        <circle r={14} />
      </Gradient>
      <circle r={3.5} fill={PALETTE.darkMetal} />
    </Group>
  );
}
