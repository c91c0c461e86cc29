import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { Chunk } from '../saturn/parts/Chunk';
import { LightStreak } from './parts/LightStreak';

const AIR_LAYER_RADII = [560, 530, 500, 470, 444];

export function ShootingStar(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={615} tone="midnight" />
      {AIR_LAYER_RADII.map((radius) => (
        <circle key={radius} cx={200} cy={780} r={radius} fill="#3F9BFF" fillOpacity={0.2} />
      ))}
      <Clip shape={<circle cx={200} cy={780} r={416} />}>
        <rect y={360} width={400} height={80} fill="#1F5FD0" />
        <path d="M0 380H130Q170 392 120 404T150 440H0ZM250 360Q220 388 280 398T320 430L400 440V360Z" fill="#2FB47C" />
      </Clip>
      <Cloud x={70} y={390} scale={0.5} />
      <Cloud x={214} y={416} scale={0.6} />
      <Cloud x={340} y={392} scale={0.4} />
      <path d="M44 138 130 200" fill="none" stroke={PALETTE.metal} strokeWidth={2} strokeDasharray="2 8" />
      <Chunk x={44} y={138} radius={8} seed={3} color="#C4926C" />
      <Glow x={268} y={298} radius={86} color={PALETTE.green} opacity={0.6} />
      <LightStreak x={268} y={298} rotation={35.5} scale={5} length={42} />
      <Sparkle x={272} y={301} radius={26} color={PALETTE.cream} />
      <Sparkle x={206} y={232} color={PALETTE.gold} />
      <Sparkle x={204} y={276} radius={6} color={PALETTE.gold} />
    </SceneFrame>
  );
}
