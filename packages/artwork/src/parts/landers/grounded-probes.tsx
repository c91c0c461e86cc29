// Each probe has its origin on the ground under its center.
import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** Huygens under its sinking parachute, 170 × 170 units. */
export function HuygensProbe(props: TransformProps): ReactElement {
  return (
    <Group {...props}>
      <Group x={-8} y={-52} rotation={20}>
        <path d="M0 0-50-72M0 0-18-72M0 0 18-72M0 0 50-72" stroke={PALETTE.cream} strokeWidth={1.4} />
        <path d="M-52-70C-52-128 52-128 52-70Q35-80 18-70Q0-80-18-70Q-35-80-52-70Z" fill={PALETTE.white} />
        <path d="M-18-70Q-18-104 0-113.5Q18-104 18-70Q0-80-18-70Z" fill={PALETTE.coral} />
      </Group>
      <Group x={-12}>
        <path d="M-22-50V-66M26-50V-62" stroke={PALETTE.metal} strokeWidth={6} />
        <ShadedShape path="M-62-22Q-50 4 0 4T62-22Z" color={PALETTE.gold} />
        <ShadedShape path="M-58-24-42-50Q0-58 42-50L58-24Z" color={PALETTE.lightMetal} depth={8} />
        <rect x={-66} y={-28} width={132} height={9} rx={4.5} fill={PALETTE.darkMetal} />
        <circle cx={-20} cy={-40} r={7} fill={PALETTE.indigo} />
        <circle cx={-22} cy={-42} r={2.4} fill={PALETTE.cyan} />
        <Glow x={6} y={-40} radius={16} color={PALETTE.gold} />
        <circle cx={6} cy={-40} r={4} fill={PALETTE.white} />
      </Group>
    </Group>
  );
}

/** Dragonfly facing left, 190 × 100 units. */
export function DragonflyDrone(props: TransformProps): ReactElement {
  return (
    <Group {...props}>
      <path
        d="M-64-6Q-60 0-52 0H58M-34 0-26-28M36 0 28-28M22-60V-84"
        fill="none"
        stroke={PALETTE.darkMetal}
        strokeWidth={5}
      />
      <ellipse cx={22} cy={-88} rx={22} ry={7} fill={PALETTE.gold} transform="rotate(-16 22 -88)" />
      <ShadedShape
        path="M-72-38Q-68-66-34-66H48L66-84H74L68-36Q64-24 48-24H-56Q-72-24-72-38Z"
        color={PALETTE.white}
        depth={6}
      />
      <rect x={-22} y={-54} width={40} height={8} rx={4} fill={PALETTE.orange} />
      <circle cx={-61} cy={-42} r={5} fill={PALETTE.indigo} />
      {[-44, 48].map((x) => (
        <Group key={x} x={x} y={-52}>
          <rect x={-5} y={-20} width={10} height={40} rx={5} fill={PALETTE.darkMetal} />
          <ellipse cy={-21} rx={40} ry={3.2} fill={PALETTE.indigo} />
          <ellipse cy={19} rx={40} ry={3.2} fill={PALETTE.indigo} />
        </Group>
      ))}
    </Group>
  );
}

/** MESSENGER behind its sunshade, tipped into the ground, 170 × 120 units. */
export function MessengerProbe(props: TransformProps): ReactElement {
  return (
    <Group {...props}>
      <Group y={-48} rotation={-20}>
        <path d="M-60 0H60M0-30V-80" stroke={PALETTE.metal} strokeWidth={4} />
        {[-84, 50].map((x) => (
          <Group key={x} x={x}>
            <rect y={-22} width={34} height={44} rx={3} fill={PALETTE.blue} />
            <path d="M11-20V20M23-20V20M2 0H32" stroke={PALETTE.cyan} strokeWidth={1.4} />
          </Group>
        ))}
        <ShadedShape path="M-40-42Q0-54 40-42V40Q0 50-40 40Z" color={PALETTE.cream} depth={7} />
        <ShadedShape path="M-23-24H23V26H-23Z" color={PALETTE.gold} depth={6} />
        <circle cx={-2} r={11} fill={PALETTE.indigo} />
        <circle cx={-5} cy={-3} r={3.5} fill={PALETTE.cyan} />
        <circle cy={-82} r={5} fill={PALETTE.coral} />
      </Group>
    </Group>
  );
}
