import type { ReactElement, ReactNode } from 'react';
import { Frame } from '../../../parts/core/frames';
import { Glow } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { Sparkle } from '../../../parts/core/sky';

/** 280 × 200 units, with a translucent nebula that suits both the page and the card color. */
export function StateFrame({
  color = PALETTE.violet,
  children,
}: {
  color?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Frame width={280} height={200} density={2.4}>
      <path
        d="M22 108C14 48 70 14 132 16S262 22 262 98 206 190 140 188 30 168 22 108Z"
        fill={PALETTE.purple}
        opacity={0.2}
      />
      <Glow x={150} y={100} radius={98} color={color} opacity={0.35} />
      <Sparkle x={26} y={40} radius={7} color={PALETTE.gold} />
      <Sparkle x={258} y={168} radius={6} color={PALETTE.cyan} />
      <Sparkle x={254} y={24} radius={4} />
      <circle cx={16} cy={160} r={2} fill={PALETTE.pink} />
      <circle cx={128} cy={8} r={1.6} fill={PALETTE.metal} />
      <circle cx={272} cy={84} r={1.8} fill={PALETTE.violet} />
      {children}
    </Frame>
  );
}
