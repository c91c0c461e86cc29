import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { RoverWheel } from './RoverWheel';

function FenderedWheel({ x }: { x: number }): ReactElement {
  return (
    <Group x={x} y={-15}>
      <RoverWheel x={9} y={-2} opacity={0.6} />
      <RoverWheel scale={1.15} />
      <path d="M-19-2A19 19 0 0 1 18-7" fill="none" stroke={PALETTE.orange} strokeWidth={4.5} />
    </Group>
  );
}

function UmbrellaAntenna(): ReactElement {
  return (
    <Group x={50} y={-70} rotation={24}>
      <path d="M-20-8Q0 10 20-8Z" fill={PALETTE.gold} />
      <path d="M0 0V-19M0 0L-10-8M0 0L10-8" stroke={PALETTE.cream} strokeWidth={1.4} />
      <circle cy={-19} r={2} fill={PALETTE.white} />
    </Group>
  );
}

/** The Apollo Lunar Roving Vehicle facing right, 140 × 90 units. The origin is on the ground under its center. */
export function LunarRover(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M50-26V-70M17-24L20-46V-60M63-28V-42M-56-44V-58M-50-44L-48-55"
        fill="none"
        stroke={PALETTE.metal}
        strokeWidth={2}
      />
      <UmbrellaAntenna />
      <rect x={-61} y={-48} width={26} height={24} rx={3} fill={PALETTE.metal} />
      <rect x={-57} y={-44} width={11} height={9} rx={2} fill={PALETTE.white} />
      <path d="M-20-54L-14-33H8" fill="none" stroke={PALETTE.darkMetal} strokeWidth={5} />
      <path d="M-28-52L-22-30H2" fill="none" stroke={PALETTE.white} strokeWidth={5} />
      <path d="M-19-28L-14-21M0-28L-4-21" stroke={PALETTE.metal} strokeWidth={2} />
      <rect x={13} y={-50} width={11} height={14} rx={2} fill={PALETTE.indigo} />
      <rect x={17} y={-66} width={6} height={9} rx={2} fill={PALETTE.white} />
      <rect x={-60} y={-23} width={124} height={7} rx={3.5} fill={PALETTE.lightMetal} />
      <rect x={50} y={-34} width={19} height={12} rx={2} fill={PALETTE.gold} />
      <rect x={57} y={-50} width={14} height={9} rx={2} fill={PALETTE.gold} />
      <rect x={70} y={-48} width={5} height={5} rx={1} fill={PALETTE.indigo} />
      <FenderedWheel x={-41} />
      <FenderedWheel x={40} />
    </Group>
  );
}
