import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { LightStreak } from './parts/LightStreak';

const AIR_LAYER_RADII = [420, 386, 352, 320, 290];

export function ShootingStar(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={615} tone="midnight" />
      {AIR_LAYER_RADII.map((radius) => (
        <circle key={radius} cx={200} cy={600} r={radius} fill="#3F9BFF" fillOpacity={0.2} />
      ))}
      <Earth x={200} y={600} radius={260} longitude={10} latitude={-22} shading="none" />
      <path d="M44 138 132 186" fill="none" stroke={PALETTE.metal} strokeWidth={2} strokeDasharray="2 8" />
      <Chunk x={44} y={138} radius={8} seed={3} color="#C4926C" />
      <Glow x={284} y={268} radius={70} color={PALETTE.green} opacity={0.6} />
      <LightStreak x={284} y={268} rotation={28.5} scale={5} length={35} />
      <Sparkle x={288} y={270} radius={26} color={PALETTE.cream} />
      <Sparkle x={226} y={212} color={PALETTE.gold} />
      <Sparkle x={212} y={254} radius={6} color={PALETTE.gold} />
    </SceneFrame>
  );
}
