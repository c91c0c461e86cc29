import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import { darkenColor } from '../scenery/colors';

/** An open book seen from its cover, 92 wide and 54 high. The origin is its center. */
export function Book({ color = PALETTE.coral, ...transform }: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-17Q-18-31-41-27V10H41V-27Q18-31 0-17Z" fill={PALETTE.cream} />
      <path d="M0-13-42-22Q-46-22-46-18V14Q-46 18-42 19L0 27Z" fill={color} />
      <path d="M0-13 42-22Q46-22 46-18V14Q46 18 42 19L0 27Z" fill={darkenColor(color, 0.14)} />
      <rect x={-4} y={-15} width={8} height={43} rx={4} fill={darkenColor(color, 0.3)} />
      <circle cx={25} cy={2} r={8} fill={PALETTE.gold} />
      <path d="M12 7 38-3" stroke={PALETTE.cream} strokeWidth={3} />
      <Sparkle x={-25} y={2} radius={9} color={PALETTE.cream} />
    </Group>
  );
}
