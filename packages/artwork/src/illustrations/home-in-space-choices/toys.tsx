import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

export function SpinningTop(): ReactElement {
  return (
    <TileFrame>
      <Group x={100} y={104} rotation={14}>
        <path d="M0-74V72" fill="none" stroke={PALETTE.cream} strokeWidth={12} />
        <ShadedShape path="M-68-8Q-50-46 0-46T68-8Q40 40 0 68-40 40-68-8Z" color={PALETTE.coral} depth={8}>
          <path d="M-70-14Q0 16 70-14" fill="none" stroke={PALETTE.gold} strokeWidth={16} />
          <path d="M-50 22Q0 42 50 22" fill="none" stroke={PALETTE.cyan} strokeWidth={9} />
        </ShadedShape>
      </Group>
    </TileFrame>
  );
}

export function Swing(): ReactElement {
  return (
    <TileFrame>
      <path d="M78 36 84 134M122 36 128 134" fill="none" stroke={PALETTE.cream} strokeWidth={4} />
      <path d="M20 174 42 34H158L180 174" fill="none" stroke={PALETTE.sky} strokeWidth={11} />
      <path d="M76 138H136" fill="none" stroke={PALETTE.coral} strokeWidth={13} />
    </TileFrame>
  );
}

export function Kite(): ReactElement {
  return (
    <TileFrame>
      <path d="M92 136Q84 172 56 164T22 184" fill="none" stroke={PALETTE.cream} strokeWidth={3} />
      <path d="M126 14 112 68 62 54ZM112 68 164 82 92 138Z" fill={PALETTE.coral} />
      <path d="M126 14 164 82 112 68ZM62 54 112 68 92 138Z" fill={PALETTE.gold} />
      <path d="M64 154 82 170 84 152 68 174ZM34 158 48 176 50 156 32 176Z" fill={PALETTE.cyan} />
    </TileFrame>
  );
}

export function Seesaw(): ReactElement {
  return (
    <TileFrame>
      <ShadedShape path="M100 96 132 160H68Z" color={PALETTE.violet} depth={8} />
      <path d="M46 122 40 100h-10M150 86 143 64l9-6" fill="none" stroke={PALETTE.coral} strokeWidth={7} />
      <path d="M18 134 182 78" fill="none" stroke={PALETTE.gold} strokeWidth={14} />
      <circle cx={100} cy={106} r={5} fill={PALETTE.indigo} />
    </TileFrame>
  );
}
