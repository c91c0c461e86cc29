import type { ReactElement, ReactNode } from 'react';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { Glow } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { ShadedShape } from '../../../parts/scenery/ShadedShape';
import { GoldStar } from '../../../parts/scenery/symbols';

// Each emblem fits a square of 100 units around the origin.

type EmblemProps = TransformProps & { color?: string };
type ContainerProps = EmblemProps & { children: ReactNode };

const FLAME_PATH = 'M2-52C8-28 38-16 38 14 38 36 20 48 0 48S-38 36-38 14Q-38-6-24-22-22-10-15-7-18-34 2-52Z';

export function Flame({
  color = PALETTE.orange,
  coreColor = PALETTE.gold,
  ...transform
}: EmblemProps & { coreColor?: string }): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={8} radius={70} color={color} opacity={0.6} />
      <ShadedShape path={FLAME_PATH} color={color} />
      <path d="M2-10C32 16 26 43 0 43S-28 16 2-10Z" fill={coreColor} />
      <path d="M0 16C16 30 11 43 0 43S-15 30 0 16Z" fill={PALETTE.white} />
    </Group>
  );
}

export function Bolt({ color = PALETTE.gold, ...transform }: EmblemProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-10-50H24L10-14H34L-16 52-5 8H-31Z" color={color} depth={5} />
    </Group>
  );
}

export function Trophy(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-28-32H-44Q-46-4-20-2M28-32H44Q46-4 20-2M0 10V32" fill="none" stroke="#F2A52E" strokeWidth={8} />
      <ShadedShape path="M-31-44H31C33 0 18 16 0 16S-33 0-31-44Z" color={PALETTE.gold} depth={6} />
      <rect x={-24} y={30} width={48} height={15} rx={5} fill={PALETTE.cream} />
      <GoldStar y={-17} scale={0.32} color={PALETTE.white} />
    </Group>
  );
}

export function Crown(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-36 34-45-22-20-2 0-36 20-2 45-22 36 34Z" color={PALETTE.gold} depth={6} />
      {[-45, 0, 45].map((x) => (
        <circle key={x} cx={x} cy={x === 0 ? -37 : -23} r={7} fill={PALETTE.cream} />
      ))}
      <rect x={-39} y={27} width={78} height={11} rx={5} fill={PALETTE.cream} />
      <path d="M0-4 9 8 0 20-9 8Z" fill={PALETTE.coral} />
    </Group>
  );
}

export function Calendar({ color = PALETTE.coral, children, ...transform }: ContainerProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-30-38H30Q40-38 40-28V32Q40 42 30 42H-30Q-40 42-40 32V-28Q-40-38-30-38Z"
        color={PALETTE.white}
      >
        <rect x={-40} y={-38} width={80} height={20} fill={color} />
      </ShadedShape>
      <path d="M-20-44v12M20-44v12" stroke={PALETTE.gold} strokeWidth={7} />
      <Group y={11}>{children}</Group>
    </Group>
  );
}

export function StarCard({ color = PALETTE.sky, children, ...transform }: ContainerProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-31} y={-43} width={62} height={86} rx={6} fill={PALETTE.indigo} stroke={color} strokeWidth={5} />
      {[-16, 0, 16].map((x) => (
        <GoldStar key={x} x={x} y={28} scale={0.15} />
      ))}
      <Group y={-7}>{children}</Group>
    </Group>
  );
}

export function Magnifier({ children, ...transform }: ContainerProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M20 20 42 42" stroke={PALETTE.coral} strokeWidth={13} />
      <circle cx={-7} cy={-7} r={35} fill="#BDEBFF" stroke={PALETTE.gold} strokeWidth={8} />
      <Group x={-7} y={-7}>
        {children}
      </Group>
    </Group>
  );
}
