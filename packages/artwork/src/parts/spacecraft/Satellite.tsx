import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { AntennaDish, FoilBox, SolarWing } from './hardware';

/** 185 × 95 units around the origin. The dish points down. */
export function Satellite(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[false, true].map((isMirrored) => (
        <Group key={String(isMirrored)} isMirrored={isMirrored}>
          <path d="M29-10 18 0 29 10" fill="none" stroke={PALETTE.metal} strokeWidth={2} />
          <SolarWing x={26} length={66} width={34} />
        </Group>
      ))}
      <path d="M-7-22V-40" stroke={PALETTE.metal} strokeWidth={2} />
      <circle cx={-7} cy={-41} r={3.2} fill={PALETTE.coral} />
      <rect x={1} y={-29} width={11} height={8} rx={2} fill={PALETTE.lightMetal} />
      <FoilBox width={38} height={46} />
      <circle cx={-4} cy={-3} r={8} fill={PALETTE.white} />
      <circle cx={-4} cy={-3} r={5.2} fill={PALETTE.indigo} />
      <circle cx={-6} cy={-5} r={1.6} fill={PALETTE.cyan} />
      <AntennaDish y={23} rotation={180} scale={0.46} />
    </Group>
  );
}
