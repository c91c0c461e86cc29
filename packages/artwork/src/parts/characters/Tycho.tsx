import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Book } from '../everyday/Book';
import { TychoFace, type TychoPose } from './TychoFace';

/** Degrees by which each solar panel is raised above the horizontal. */
const PANEL_ELEVATIONS: Record<TychoPose, { left: number; right: number }> = {
  wave: { left: -14, right: 28 },
  cheer: { left: 36, right: 36 },
  think: { left: -32, right: -32 },
  sleep: { left: -22, right: -36 },
  puzzled: { left: 22, right: -26 },
  read: { left: -24, right: -24 },
};

function SolarPanel({ elevation }: { elevation: number }): ReactElement {
  return (
    <Group rotation={-elevation}>
      <rect x={54} y={-3.5} width={20} height={7} fill={PALETTE.midMetal} />
      <rect x={68} y={-19} width={48} height={38} rx={9} fill={PALETTE.gold} />
      <rect x={72} y={-15} width={40} height={30} rx={6} fill={PALETTE.blue} />
      <path d="M85-15v30M99-15v30M72 0h40" stroke="#8FC2FF" strokeWidth={1.8} strokeLinecap="butt" />
    </Group>
  );
}

function Exhaust(): ReactElement {
  return (
    <g>
      <Glow y={76} radius={34} color={PALETTE.sky} />
      <path d="M-13 64q0 22 13 36 13-14 13-36Z" fill={PALETTE.sky} />
      <path d="M-7 64q0 13 7 21 7-8 7-21Z" fill={PALETTE.white} />
    </g>
  );
}

/** The mascot. It hovers, so the origin is the center of its hull (radius 60). It spans x ±116 and y -95 to 100. */
export function Tycho({ pose = 'wave', ...transform }: TransformProps & { pose?: TychoPose }): ReactElement {
  const { left, right } = PANEL_ELEVATIONS[pose];
  const beaconColor = pose === 'think' ? PALETTE.gold : PALETTE.coral;
  return (
    <Group {...transform}>
      {pose !== 'sleep' && (
        <>
          <Exhaust />
          <Glow x={11} y={-86} radius={24} color={beaconColor} opacity={0.7} />
        </>
      )}
      <rect x={-19} y={52} width={38} height={15} rx={6} fill={PALETTE.darkMetal} />
      <SolarPanel elevation={right} />
      <Group isMirrored>
        <SolarPanel elevation={left} />
      </Group>
      <path d="M0-56q-2-18 9-27" fill="none" stroke={PALETTE.midMetal} strokeWidth={5} />
      <circle cx={11} cy={-86} r={9} fill={beaconColor} />
      <circle cx={8} cy={-89} r={3} fill={PALETTE.white} opacity={0.6} />
      <circle r={60} fill={PALETTE.metal} />
      <circle cx={-4} cy={-4} r={54.3} fill={PALETTE.white} />
      <TychoFace pose={pose} />
      <rect x={-9} y={38} width={18} height={6} rx={3} fill={PALETTE.gold} />
      {pose === 'read' && <Book y={54} scale={1.1} />}
    </Group>
  );
}
