import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { darkenColor } from './colors';
import { ShadedShape } from './ShadedShape';

/** `elevation` is in degrees above the horizon, toward the viewer's right. */
type InstrumentProps = TransformProps & { elevation?: number };

/** A refractor on a tripod, about 95 high. The origin is on the ground and the pivot is at y = -62. */
export function Telescope({
  elevation = 30,
  color = PALETTE.white,
  ...transform
}: InstrumentProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-50 2-3M-13-22H13" stroke={PALETTE.darkMetal} strokeWidth={3} />
      <path d="M-22-2-2-50H2L22-2" fill="none" stroke={PALETTE.midMetal} strokeWidth={4.4} />
      <rect x={-7} y={-58} width={14} height={11} rx={3} fill={PALETTE.purple} />
      <Group y={-62} rotation={-elevation}>
        <rect x={-40} y={-3.5} width={16} height={7} rx={2} fill={PALETTE.darkMetal} />
        <rect x={-43} y={-5} width={5} height={10} rx={2} fill={PALETTE.gold} />
        <path d="M-20-14h15M-12-13v5" stroke={PALETTE.midMetal} strokeWidth={4} />
        <ShadedShape path="M-29-5Q-29-8-26-8L34-10V10L-26 8Q-29 8-29 5Z" color={color} depth={6} />
        <rect x={-4} y={-10} width={9} height={20} rx={2} fill={PALETTE.gold} />
        <rect x={28} y={-12} width={18} height={24} rx={3} fill={PALETTE.coral} />
        <ellipse cx={46} rx={3.6} ry={11} fill={PALETTE.cyan} />
      </Group>
    </Group>
  );
}

/** 116 wide and 112 high, with the origin at the center of its base. */
export function Observatory({
  color = PALETTE.lightMetal,
  ...transform
}: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-52 0V-48H52V0Z" color={darkenColor(color, 0.14)} depth={9} />
      <ShadedShape path="M-53-48a53 56 0 0 1 106 0Z" color={color} depth={9}>
        <path
          d="M-6-104Q-34-88-34-48M-2-104Q-12-80-12-48"
          fill="none"
          stroke={darkenColor(color, 0.14)}
          strokeWidth={1.4}
        />
        <path d="M0-106Q14-84 13-48H37Q38-86 18-106Z" fill={PALETTE.navy} />
      </ShadedShape>
      <Group x={22} y={-68} rotation={-48}>
        <rect y={-7} width={42} height={14} rx={4} fill={PALETTE.violet} />
        <rect x={36} y={-9.5} width={13} height={19} rx={3} fill={PALETTE.gold} />
        <ellipse cx={49} rx={2.6} ry={8.5} fill={PALETTE.cyan} />
      </Group>
      <rect x={-58} y={-52} width={116} height={9} rx={4.5} fill={darkenColor(color, 0.42)} />
      <path d="M-10 0V-20a10 10 0 0 1 20 0V0Z" fill={PALETTE.purple} />
      {[-37, 25].map((x) => (
        <rect key={x} x={x} y={-31} width={12} height={14} rx={3} fill={PALETTE.gold} />
      ))}
    </Group>
  );
}

/** About 125 high with a dish 112 across. The origin is the center of its base and the pivot is at y = -62. */
export function RadioDish({ elevation = 55, ...transform }: InstrumentProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-21 0-8-62H8L21 0Z" color={PALETTE.metal} depth={7}>
        <path d="M-12-46 15-28-19-8M12-46-15-28 19-8" fill="none" stroke={PALETTE.darkMetal} strokeWidth={1.8} />
      </ShadedShape>
      <rect x={-29} y={-7} width={58} height={7} rx={3} fill={PALETTE.darkMetal} />
      <Group y={-62} rotation={90 - elevation}>
        <circle r={10} fill={PALETTE.darkMetal} />
        <path d="M-56-32Q-40-2 0-2T56-32Z" fill={PALETTE.midMetal} />
        <ellipse cy={-32} rx={56} ry={16} fill={PALETTE.white} />
        <ellipse cy={-31} rx={50} ry={12.5} fill={PALETTE.lightMetal} />
        <ellipse cy={-28} rx={27} ry={6.5} fill={PALETTE.metal} />
        <path d="M-40-30 0-68 40-30M0-68V-27" fill="none" stroke={PALETTE.darkMetal} strokeWidth={2.2} />
        <circle cy={-68} r={5} fill={PALETTE.coral} />
      </Group>
    </Group>
  );
}
