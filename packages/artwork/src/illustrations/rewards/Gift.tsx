import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';

const RIBBON_SHADE = '#D9489F';

function Lid(): ReactElement {
  return (
    <Group x={98} y={72} rotation={-8}>
      <path d="M0 0C-18-50-62-34-44-8Q-34 2 0 0C18-50 62-34 44-8Q34 2 0 0Z" fill={RIBBON_SHADE} />
      <path d="M0 0C-16-26-38-24-32-12Q-26-4 0 0C16-26 38-24 32-12Q26-4 0 0Z" fill={PALETTE.shadow} opacity={0.45} />
      <circle cy={-4} r={11} fill={PALETTE.pink} />
      <rect x={-66} width={132} height={30} rx={9} fill="#7A55F0" />
      <rect x={-13} width={26} height={30} fill={PALETTE.pink} />
    </Group>
  );
}

export function Gift(): ReactElement {
  return (
    <TileFrame>
      <rect x={44} y={92} width={112} height={88} rx={14} fill={PALETTE.purple} />
      <rect x={87} y={92} width={26} height={88} fill={PALETTE.pink} />
      <path d="M44 100H156V166Q156 180 142 180H136V108L44 120Z" fill={PALETTE.shadow} opacity={0.35} />
      <Sparkle x={65} y={148} radius={10} color={PALETTE.gold} />
      <Lid />
      <Sparkle x={178} y={40} radius={15} />
      <Sparkle x={20} y={58} radius={10} />
      <Sparkle x={178} y={134} radius={8} />
    </TileFrame>
  );
}
