import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { RoverWheel } from './RoverWheel';

function PowerSource(): ReactElement {
  return (
    <Group x={-48} y={-50} rotation={28}>
      <rect x={-27} y={-10} width={32} height={20} rx={3} fill={PALETTE.darkMetal} />
      <path d="M-27-9H0M-27-3H0M-27 3H0M-27 9H0" stroke={PALETTE.lightMetal} strokeWidth={2.2} />
    </Group>
  );
}

function CameraMast(): ReactElement {
  return (
    <g>
      <rect x={23} y={-92} width={7} height={38} fill={PALETTE.lightMetal} />
      <rect x={21} y={-72} width={11} height={5} rx={2} fill={PALETTE.darkMetal} />
      <rect x={16} y={-94} width={23} height={8} rx={2} fill={PALETTE.darkMetal} />
      <path d="M21-90h2M32-90h2" stroke={PALETTE.navy} strokeWidth={4} />
      <rect x={13} y={-109} width={29} height={16} rx={4} fill={PALETTE.white} />
      <circle cx={33} cy={-101} r={5.5} fill={PALETTE.navy} />
      <circle cx={31.5} cy={-102.5} r={1.8} fill={PALETTE.cyan} />
    </g>
  );
}

function RobotArm(): ReactElement {
  return (
    <g>
      <path d="M40-42L62-58 80-38" fill="none" stroke={PALETTE.lightMetal} strokeWidth={5} />
      <circle cx={62} cy={-58} r={4.5} fill={PALETTE.darkMetal} />
      <path d="M81-28V-15M70-33H92" stroke={PALETTE.darkMetal} strokeWidth={3.5} />
      <rect x={73} y={-41} width={16} height={16} rx={4} fill={PALETTE.white} />
      <circle cx={81} cy={-33} r={3.2} fill={PALETTE.gold} />
    </g>
  );
}

const WHEEL_POSITIONS = [-44, -2, 42];

/** Perseverance facing right, 170 × 110 units. The origin is on the ground under its center. */
export function MarsRover(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {WHEEL_POSITIONS.map((x) => (
        <RoverWheel key={x} x={x + 10} y={-15} scale={0.92} opacity={0.6} />
      ))}
      <PowerSource />
      <CameraMast />
      <path d="M-14-56V-66M-34-56V-70" stroke={PALETTE.metal} strokeWidth={4} />
      <path d="M-22-70l4-7h8l4 7-4 7h-8Z" fill={PALETTE.midMetal} />
      <RobotArm />
      <rect x={-47} y={-57} width={90} height={27} rx={5} fill={PALETTE.white} />
      <path d="M-47-38H43V-35Q43-30 38-30H-42Q-47-30-47-35Z" fill={PALETTE.metal} />
      <rect x={-49} y={-60} width={94} height={5} rx={2.5} fill={PALETTE.midMetal} />
      <rect x={-39} y={-51} width={19} height={8} rx={2} fill={PALETTE.gold} />
      <circle cx={33} cy={-47} r={4} fill={PALETTE.blue} />
      <path d="M42-13V-29L10-43-22-29M-44-13V-27L-22-29-2-13" fill="none" stroke="#4A4C96" strokeWidth={4} />
      <circle cx={10} cy={-43} r={4.5} fill={PALETTE.darkMetal} />
      {WHEEL_POSITIONS.map((x) => (
        <RoverWheel key={x} x={x} y={-13} />
      ))}
    </Group>
  );
}
