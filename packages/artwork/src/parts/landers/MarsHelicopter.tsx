import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

function Rotor(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse rx={62} ry={7} fill={PALETTE.white} opacity={0.2} />
      <path d="M0 0Q-18-8-60 0-20 5 0 0 18 8 60 0 20-5 0 0Z" fill="#3D4192" />
      <circle r={3.4} fill={PALETTE.lightMetal} />
    </Group>
  );
}

/** Ingenuity, 124 × 74 units. The origin is between its feet. */
export function MarsHelicopter(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-6-32L-18-5M6-32L18-5" stroke={PALETTE.darkMetal} strokeWidth={1.6} />
      <path d="M-8-34L-15-32-34 0M8-34L15-32 34 0" fill="none" stroke="#3D4192" strokeWidth={2} />
      <path d="M0-32V-68M8-70V-77" stroke={PALETTE.metal} strokeWidth={2.6} />
      <rect x={-11} y={-34} width={22} height={20} rx={4} fill={PALETTE.gold} />
      <path d="M3-34H7Q11-34 11-30V-18Q11-14 7-14H3Z" fill="#E0902B" />
      <circle cx={-3} cy={-21} r={2.6} fill={PALETTE.navy} />
      <Rotor y={-44} rotation={4} />
      <Rotor y={-56} rotation={-4} />
      <path d="M-15-72H19L15-65H-19Z" fill={PALETTE.blue} />
      <path d="M-6-72l-3 7M3-72l-3 7M11-72l-3 7" stroke={PALETTE.cyan} strokeWidth={0.8} />
    </Group>
  );
}
