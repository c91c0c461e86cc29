import type { ReactElement, ReactNode } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { lightenColor } from './colors';
import { ShadedShape } from './ShadedShape';

// Each symbol fits a square of 100 units around the origin.

type SymbolProps = TransformProps & { color?: string };

export function GoldStar({ color = PALETTE.gold, ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-5-44Q0-52 5-44L16-21 42-17Q51-15 45-8L26 10 30 36Q31 45 23 41L0 29-23 41Q-31 45-30 36L-26 10-45-8Q-51-15-42-17L-16-21Z"
        color={color}
        depth={6}
      />
      <path d="M-28-11-11-14-3-30" fill="none" stroke={lightenColor(color, 0.65)} strokeWidth={4} />
    </Group>
  );
}

export function Heart({ color = PALETTE.coral, ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M0-24C16-56 56-38 45-4 39 16 14 34 0 42-14 34-39 16-45-4-56-38-16-56 0-24Z"
        color={color}
        depth={7}
      />
    </Group>
  );
}

export function CheckDisc({ color = PALETTE.green, ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-46 0a46 46 0 1 0 92 0 46 46 0 1 0-92 0Z" color={color} depth={6} />
      <path d="M-22 0-7 15 21-16" fill="none" stroke={PALETTE.white} strokeWidth={12} />
    </Group>
  );
}

export function Camera({ color = PALETTE.violet, ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-41} y={-32} width={15} height={10} rx={3} fill={PALETTE.coral} />
      <ShadedShape
        path="M-50-14Q-50-26-38-26H-21L-14-38H14L21-26H38Q50-26 50-14V26Q50 38 38 38H-38Q-50 38-50 26Z"
        color={color}
        depth={5}
      />
      <circle cy={5} r={21} fill={PALETTE.navy} stroke={PALETTE.white} strokeWidth={7} />
      <circle cy={5} r={11} fill={PALETTE.blue} />
      <circle cx={-5} r={4} fill={PALETTE.cyan} />
      <circle cx={36} cy={-14} r={4.5} fill={PALETTE.gold} />
    </Group>
  );
}

export function Diploma(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-50} y={-40} width={100} height={72} rx={7} fill={PALETTE.cream} />
      <rect x={-44} y={-34} width={88} height={60} rx={4} fill="none" stroke={PALETTE.gold} strokeWidth={2.4} />
      <path d="M-20-20H20" stroke={PALETTE.purple} strokeWidth={6} />
      <path d="M-31-6H31M-31 4H4M-31 16q4-7 7-1t7-1 8 1" fill="none" stroke={PALETTE.midMetal} strokeWidth={3} />
      <path d="M17 24 12 49 21 45 27 30 33 45 42 49 37 24Z" fill={PALETTE.coral} />
      <circle cx={27} cy={20} r={15} fill={PALETTE.gold} />
      <GoldStar x={27} y={20} scale={0.2} color={PALETTE.white} />
    </Group>
  );
}

/** `children` is drawn around the center of the screen, which is 46 × 84. */
export function Phone({
  color = PALETTE.sky,
  children,
  ...transform
}: SymbolProps & { children: ReactNode }): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-28} y={-48} width={56} height={96} rx={12} fill={color} />
      <rect x={-23} y={-42} width={46} height={84} rx={8} fill={PALETTE.navy} />
      <path d="M-6-36H6M-8 37H8" stroke={color} strokeWidth={3} />
      {children}
    </Group>
  );
}

export function WirelessSignal({ color = PALETTE.cyan, ...transform }: SymbolProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M-44-14a62 62 0 0 1 88 0M-30 2a42 42 0 0 1 60 0M-15 17a22 22 0 0 1 30 0"
        fill="none"
        stroke={color}
        strokeWidth={10}
      />
      <circle cy={33} r={7.5} fill={color} />
    </Group>
  );
}
