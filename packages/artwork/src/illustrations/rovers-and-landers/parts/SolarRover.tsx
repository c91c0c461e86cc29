import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { PALETTE } from '../../../parts/core/palette';
import { RoverWheel } from '../../../parts/landers/RoverWheel';
import { FoilBox } from '../../../parts/spacecraft/hardware';

/** A solar-powered rover facing right, 130 × 100 units. The origin is on the ground under its center. */
export function SolarRover(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse rx={66} ry={6} fill={PALETTE.shadow} opacity={0.25} />
      <FoilBox y={-37} width={66} height={24} />
      <path d="M-66-46-46-62H44L64-46Z" fill="#2A46C4" />
      <path d="M-56-54H54M-40-46-28-62M-14-46-10-62M12-46 8-62M38-46 26-62" stroke={PALETTE.sky} />
      <path d="M-66-45H64M26-52V-90M-34-56V-80" stroke={PALETTE.lightMetal} strokeWidth={4} />
      <rect x={11} y={-101} width={34} height={14} rx={6} fill={PALETTE.white} />
      <path d="M21-94h0M36-94h0" stroke={PALETTE.navy} strokeWidth={8} />
      <path d="M-42-12-24-26-2-12M-24-26 8-34 42-24V-12" fill="none" stroke={PALETTE.lightMetal} strokeWidth={3.5} />
      {[-42, -2, 42].map((x) => (
        <RoverWheel key={x} x={x} y={-11} scale={0.88} />
      ))}
    </Group>
  );
}
