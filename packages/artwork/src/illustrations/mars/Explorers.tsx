import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { MarsHelicopter } from '../../parts/landers/MarsHelicopter';
import { MarsRover } from '../../parts/landers/MarsRover';
import { MarsDesert, Mesa } from '../../parts/landers/sites/MarsDesert';

export function Explorers(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#A8566B', '#F09A70', '#FFD9A0', '#FFD9A0']} />
      <Glow x={64} y={156} radius={90} color={PALETTE.white} opacity={0.7} />
      <circle cx={64} cy={156} r={12} fill={PALETTE.white} />
      <Mesa x={60} y={298} scale={1.05} color="#E58C68" />
      <Mesa x={330} y={298} scale={0.8} color="#E58C68" />
      <MarsDesert y={296} seed={2} />
      <path
        d="M0 384Q40 374 90 376M0 368Q50 362 100 366"
        fill="none"
        stroke="#8F3B40"
        strokeWidth={5}
        strokeDasharray="1 8"
      />
      <ellipse cx={176} cy={378} rx={116} ry={10} fill={PALETTE.shadow} opacity={0.28} />
      <MarsRover x={160} y={378} scale={1.7} />
      <MarsHelicopter x={318} y={218} scale={1.05} rotation={8} />
    </SceneFrame>
  );
}
