import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { MarsRover } from '../../parts/landers/MarsRover';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { MarsPanorama } from './parts/MarsPanorama';

export function RoverTools(): ReactElement {
  return (
    <SceneFrame>
      <MarsPanorama horizonY={280} seed={9} />
      <ellipse cx={160} cy={386} rx={130} ry={10} fill={PALETTE.shadow} opacity={0.25} />
      <ShadedShape path="M312 392 322 300Q340 268 376 276L410 300V392Z" color="#B5504A" depth={8}>
        <path
          d="M310 312Q360 298 410 316M310 340Q360 326 410 344M310 368Q360 356 410 372"
          fill="none"
          stroke="#FFC08A"
          strokeWidth={8}
        />
      </ShadedShape>
      <MarsRover x={146} y={386} scale={1.85} />
      <path d="M212 202 346 296" stroke={PALETTE.coral} strokeWidth={7} opacity={0.7} />
      <path d="M212 202 346 296" stroke={PALETTE.white} strokeWidth={2} />
      <Glow x={346} y={296} radius={38} color={PALETTE.gold} />
      <Sparkle x={346} y={296} radius={18} />
    </SceneFrame>
  );
}
