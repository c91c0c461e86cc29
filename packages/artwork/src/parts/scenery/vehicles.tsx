import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { darkenColor } from './colors';
import { ShadedShape } from './ShadedShape';

type VehicleProps = TransformProps & { color?: string };

const GLASS_COLOR = '#BDEBFF';

function Wheel({ x }: { x: number }): ReactElement {
  return (
    <Group x={x} y={-10}>
      <circle r={10} fill={PALETTE.indigo} />
      <circle r={5} fill={PALETTE.lightMetal} />
      <circle r={1.8} fill={PALETTE.darkMetal} />
    </Group>
  );
}

/** Faces right, 100 long and 50 high. The origin is on the road under its center. */
export function Car({ color = PALETTE.coral, ...transform }: VehicleProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-44-9Q-50-9-50-17-50-30-40-32-33-50-14-50H2Q16-50 26-33 50-31 50-16 50-9 44-9Z"
        color={color}
        depth={5}
      >
        <path d="M-32-32Q-27-45-13-45H-9V-32ZM-4-45H2Q12-45 19-32H-4Z" fill={GLASS_COLOR} />
        <path d="M-3-26h6" stroke={PALETTE.cream} strokeWidth={2} />
        <circle cx={47} cy={-23} r={5} fill={PALETTE.cream} />
      </ShadedShape>
      <Wheel x={-28} />
      <Wheel x={28} />
    </Group>
  );
}

/** Faces right, 160 long and 68 high. The origin is on the road under its center. */
export function Bus({ color = PALETTE.gold, ...transform }: VehicleProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-75-10Q-80-10-80-16V-56Q-80-68-68-68H46Q56-68 58-58L61-39Q80-38 80-26V-16Q80-10 75-10Z"
        color={color}
        depth={5}
      >
        {createRange(5).map((index) => (
          <rect key={index} x={-72 + index * 21} y={-59} width={17} height={18} rx={4} fill={GLASS_COLOR} />
        ))}
        <path d="M-80-34H29M-80-28H29" stroke={darkenColor(color, 0.6)} strokeWidth={1.8} />
        <rect x={34} y={-59} width={17} height={36} rx={4} fill={GLASS_COLOR} />
        <circle cx={78} cy={-27} r={5} fill={PALETTE.cream} />
      </ShadedShape>
      <Wheel x={-48} />
      <Wheel x={58} />
    </Group>
  );
}

/** An airliner that faces right, 150 long and 70 high. It flies, so the origin is its center. */
export function Airplane({ color = PALETTE.coral, ...transform }: VehicleProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M18-8-14-30H-23L-8-8Z" fill={PALETTE.midMetal} />
      <path d="M-46-9-64-34H-75L-69-6Z" fill={color} />
      <ShadedShape path="M-74-10H46Q62-10 74 2 78 11 50 11H-34Q-58 9-74-5Z" color={PALETTE.white} depth={6}>
        {createRange(10).map((index) => (
          <circle key={index} cx={-38 + index * 9} cy={-2.5} r={2.1} fill={PALETTE.blue} />
        ))}
        <path d="M54-6H66L70-1H54Z" fill={PALETTE.indigo} />
      </ShadedShape>
      <path d="M22 5-20 35H-32L-8 5ZM-54-3-70 10H-78L-68-3Z" fill={PALETTE.metal} />
      <rect x={-4} y={15} width={21} height={10} rx={4.5} fill={color} />
    </Group>
  );
}

/** A storybook rocket that points up. The origin is the center of its hull, which spans y ±50; the flame ends at 95. */
export function ToyRocket({ color = PALETTE.coral, ...transform }: VehicleProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={60} radius={36} color={PALETTE.orange} />
      <path d="M-11 44Q-19 68 0 95 19 68 11 44Z" fill={PALETTE.orange} />
      <path d="M-7 44Q-10 60 0 77 10 60 7 44Z" fill="#FFE483" />
      <rect x={-13} y={36} width={26} height={11} rx={3} fill={PALETTE.darkMetal} />
      <path d="M-19 6Q-40 20-35 52-26 38-14 36Z" fill={color} />
      <path d="M19 6Q40 20 35 52 26 38 14 36Z" fill={darkenColor(color)} />
      <ShadedShape path="M0-54C26-32 26 10 16 40H-16C-26 10-26-32 0-54Z" color={PALETTE.white} depth={6}>
        <path d="M-24-56H24V-29Q0-21-24-29Z" fill={color} />
      </ShadedShape>
      <circle cy={-5} r={10} fill={PALETTE.blue} stroke={PALETTE.gold} strokeWidth={4} />
      <circle cx={-3} cy={-8} r={2.6} fill={GLASS_COLOR} />
      <path d="M0 21V48" stroke={color} strokeWidth={5} />
    </Group>
  );
}
