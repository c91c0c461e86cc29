import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

function LandingRing(): ReactElement {
  return (
    <g>
      <path d="M-36-8L-22-34-14-8 0-28 14-8 22-34 36-8" fill="none" stroke={PALETTE.darkMetal} strokeWidth={3} />
      {createRange(10).map((index) => (
        <path key={index} d={`M${index * 9 - 44} -3l3.5 6 3.5-6Z`} fill={PALETTE.darkMetal} />
      ))}
      <rect x={-48} y={-11} width={96} height={10} rx={5} fill={PALETTE.lightMetal} />
    </g>
  );
}

function SpiralAntenna(): ReactElement {
  return (
    <g>
      <path d="M-18-80V-106Q0-118 18-106V-80Z" fill={PALETTE.cream} />
      <path d="M8-80V-111L18-106V-80Z" fill={PALETTE.shadow} opacity={0.18} />
      <path d="M-18-101L18-105M-18-94L18-98M-18-87L18-91" stroke={PALETTE.darkMetal} strokeWidth={2} />
    </g>
  );
}

/** Venera 13, 104 × 115 units. The origin is on the ground under its center. */
export function VeneraLander(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <LandingRing />
      <circle cy={-48} r={29} fill="#D9C3C4" />
      <circle cx={-4} cy={-51} r={24.5} fill={PALETTE.cream} />
      <path d="M-29-45Q0-37 29-45M-24-76V-58M-31-76V-30" fill="none" stroke={PALETTE.midMetal} strokeWidth={2.6} />
      <rect x={-6} y={-66} width={12} height={13} rx={4} fill={PALETTE.indigo} />
      <circle cx={-1.5} cy={-61} r={2} fill={PALETTE.cyan} />
      <rect x={10} y={-55} width={10} height={6} rx={1} fill={PALETTE.coral} />
      <SpiralAntenna />
      <path d="M-50-79H50L20-69H-20Z" fill={PALETTE.midMetal} />
      <rect x={-52} y={-83} width={104} height={6} rx={3} fill={PALETTE.white} />
    </Group>
  );
}
