import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { FoilBox, SolarWing } from './hardware';

/** 170 × 125 units around the origin. The aperture faces right. */
export function Hubble(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-44V44" stroke={PALETTE.metal} strokeWidth={3} />
      {[-50, 50].map((y) => (
        <SolarWing key={y} x={-41} y={y} length={80} width={24} panelCount={4} />
      ))}
      <Gradient colors={[PALETTE.white, PALETTE.metal, PALETTE.darkMetal]}>
        <rect x={-24} y={-18} width={90} height={36} />
        <rect x={-76} y={-25} width={60} height={50} rx={6} />
      </Gradient>
      <path d="M-56-24V24M8-17V17M36-17V17" stroke={PALETTE.darkMetal} strokeWidth={1.2} />
      <FoilBox x={-25} width={13} height={51} />
      <path d="M-70-10H-62M-70-2H-62M-70 6H-62M14-6H30" stroke={PALETTE.darkMetal} strokeWidth={2.4} />
      <circle cx={-44} cy={-6} r={4.5} fill={PALETTE.blue} />
      <ellipse cx={79} cy={-28} rx={18} ry={6} transform="rotate(-38 79 -28)" fill={PALETTE.lightMetal} />
      <ellipse cx={66} rx={8} ry={18} fill={PALETTE.white} />
      <ellipse cx={66.5} rx={5.8} ry={15} fill={PALETTE.deepShadow} />
    </Group>
  );
}
