import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { Confetti } from '../../parts/scenery/Confetti';

export function Wave(): ReactElement {
  return (
    <TileFrame>
      <Tycho x={101} y={101} scale={0.83} rotation={-6} />
      <path d="M156 30q10-2 18 3M156 19q15-3 27 5" fill="none" stroke={PALETTE.cyan} strokeWidth={3.4} />
    </TileFrame>
  );
}

export function Cheer(): ReactElement {
  return (
    <TileFrame>
      <Confetti x={100} y={100} radius={92} />
      <Tycho pose="cheer" x={100} y={106} scale={0.85} />
    </TileFrame>
  );
}

export function Think(): ReactElement {
  return (
    <TileFrame>
      <Tycho pose="think" x={98} y={104} scale={0.83} rotation={-8} />
      <circle cx={149} cy={66} r={3.5} fill={PALETTE.lightMetal} />
      <circle cx={158} cy={55} r={5} fill={PALETTE.lightMetal} />
      <rect x={136} y={14} width={58} height={32} rx={16} fill={PALETTE.lightMetal} />
      {[151, 165, 179].map((x) => (
        <circle key={x} cx={x} cy={30} r={4} fill={PALETTE.purple} />
      ))}
    </TileFrame>
  );
}

export function Sleep(): ReactElement {
  return (
    <TileFrame>
      <Tycho pose="sleep" x={100} y={100} scale={0.83} rotation={-7} />
      <Cloud x={104} y={194} scale={1.2} color="#C9B8FF" isMirrored />
      <path d="M164 14a21 21 0 1 0 23 29 18 18 0 0 1-23-29Z" fill={PALETTE.gold} />
      <Sparkle x={30} y={52} radius={8} color={PALETTE.cream} />
      <Sparkle x={128} y={22} color={PALETTE.cyan} />
    </TileFrame>
  );
}

export function Puzzled(): ReactElement {
  return (
    <TileFrame>
      <Tycho pose="puzzled" x={100} y={106} scale={0.82} rotation={-10} />
      <Group x={165} y={42} rotation={14}>
        <path d="M-12-12C-12-29 14-29 13-12 12-3 0-3 0 8" fill="none" stroke={PALETTE.gold} strokeWidth={8} />
        <circle cy={22} r={5} fill={PALETTE.gold} />
      </Group>
    </TileFrame>
  );
}

export function Read(): ReactElement {
  return (
    <TileFrame>
      <Tycho pose="read" x={100} y={98} scale={0.85} />
      <Sparkle x={32} y={52} radius={9} color={PALETTE.gold} />
      <Sparkle x={168} y={44} radius={7} color={PALETTE.cyan} />
    </TileFrame>
  );
}
