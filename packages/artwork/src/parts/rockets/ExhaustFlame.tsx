import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

const FLAME_TONES = {
  orange: { outer: [PALETTE.orange, PALETTE.coral, '#FF6B6B40'], middle: PALETTE.gold, glow: PALETTE.orange },
  blue: { outer: [PALETTE.sky, PALETTE.violet, '#FF7EC840'], middle: PALETTE.cyan, glow: PALETTE.violet },
};

type ExhaustFlameProps = TransformProps & { width?: number; length?: number; tone?: keyof typeof FLAME_TONES };

function getFlamePath(width: number, length: number): string {
  return `M${-width / 2} 0C${-width} ${length * 0.25} ${-width * 0.45} ${length * 0.65} 0 ${length}C${width * 0.45} ${length * 0.65} ${width} ${length * 0.25} ${width / 2} 0Z`;
}

/** Points down from its origin. Draw it before a rocket with the same transform; sizes are then in meters. */
export function ExhaustFlame({
  width = 4,
  length = width * 6,
  tone = 'orange',
  ...transform
}: ExhaustFlameProps): ReactElement {
  const { outer, middle, glow } = FLAME_TONES[tone];
  return (
    <Group {...transform}>
      <Glow y={length * 0.3} radius={length * 0.65} color={glow} opacity={0.55} />
      <Gradient colors={outer}>
        <path d={getFlamePath(width, length)} />
      </Gradient>
      <path d={getFlamePath(width * 0.74, length * 0.7)} fill={middle} />
      <path d={getFlamePath(width * 0.44, length * 0.42)} fill={PALETTE.white} />
    </Group>
  );
}
