import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

const DARK_FOIL = '#E0902B';
const BLANKET = '#37336F';

function Leg(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <g fill="none">
        <path d="M36-26L62-25M36-50L50-52 36-26" stroke={DARK_FOIL} strokeWidth={2.2} />
        <path d="M50-52L72-3" stroke={PALETTE.metal} strokeWidth={2.6} />
        <path d="M50-52L65-19" stroke={PALETTE.gold} strokeWidth={4.6} />
      </g>
      <path d="M62-4H82Q81 1 72 1T62-4Z" fill={PALETTE.gold} />
    </Group>
  );
}

function DescentStage(): ReactElement {
  return (
    <g>
      <path d="M-8-26H8Q14-18 15-10H-15Q-14-18-8-26Z" fill={BLANKET} />
      <Leg />
      <Leg isMirrored />
      <rect x={-39} y={-56} width={78} height={33} rx={3} fill={PALETTE.gold} />
      <path d="M17-56H39V-23H17Z" fill={DARK_FOIL} />
      <rect x={-36} y={-52} width={17} height={24} rx={2} fill={BLANKET} />
      <path d="M-15-52l6 7-6 4ZM9-36l6-5v12ZM-14-32l6 3-5 4ZM9-53l6 1-3 7Z" fill={PALETTE.cream} opacity={0.7} />
      <rect x={21} y={-48} width={14} height={10} fill={PALETTE.white} />
      <path d="M22-47H34M22-43H34M22-39H34" stroke={PALETTE.coral} strokeWidth={1.8} />
      <rect x={21} y={-48} width={6} height={5} fill={PALETTE.blue} />
      <path d="M0-54V2" stroke={DARK_FOIL} strokeWidth={4} />
      <path d="M-5-56V-10M5-56V-10M-5-48H5M-5-40H5M-5-32H5M-5-24H5M-5-16H5" stroke={PALETTE.white} strokeWidth={1.6} />
      <ellipse cy={3} rx={11} ry={3} fill={PALETTE.gold} />
    </g>
  );
}

function ThrusterQuad({ x }: { x: number }): ReactElement {
  return (
    <Group x={x} y={-80}>
      <path d="M0 0L-3-9H3ZM0 0L-3 9H3ZM0 0L8-3V3ZM0 0L-8-3V3Z" fill={PALETTE.darkMetal} />
      <circle r={3} fill={PALETTE.lightMetal} />
    </Group>
  );
}

function AscentStage(): ReactElement {
  return (
    <g>
      <path d="M-22-98L-31-112M0-102V-112M20-98L27-116" stroke={PALETTE.metal} strokeWidth={1.8} />
      <path d="M-40-110A8 8 0 0 0-27-120Z" fill={PALETTE.white} />
      <circle cy={-113} r={6.5} fill={PALETTE.lightMetal} />
      <circle cy={-113} r={2} fill={PALETTE.darkMetal} />
      <path d="M-29-56L-38-66-33-86-21-101H21L33-86 40-68 32-56Z" fill={PALETTE.metal} />
      <path d="M12-101H21L33-86 40-68 32-56H12Z" fill={PALETTE.darkMetal} />
      <path d="M24-72L40-68 32-56H20ZM-24-70L-38-66-29-56H-20Z" fill={BLANKET} />
      <circle cy={-81} r={23} fill={PALETTE.lightMetal} />
      <path d="M-5-104H5L9-57H-9Z" fill={PALETTE.white} />
      <path d="M-20-91H-8V-78ZM20-91H8V-78Z" fill={PALETTE.indigo} />
      <path d="M-16-89H-10V-85Z" fill={PALETTE.sky} />
      <rect x={-7} y={-73} width={14} height={14} rx={3} fill={PALETTE.darkMetal} />
      <ThrusterQuad x={-37} />
      <ThrusterQuad x={37} />
    </g>
  );
}

/** The Apollo Lunar Module, 164 × 122 units. The origin is on the ground under its center. */
export function ApolloLander(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <AscentStage />
      <DescentStage />
    </Group>
  );
}
