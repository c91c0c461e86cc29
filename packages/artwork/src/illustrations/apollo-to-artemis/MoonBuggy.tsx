import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { LunarRover } from '../../parts/landers/LunarRover';
import { CrateredGround, Hills, Rock } from '../../parts/scenery/terrain';

export function MoonBuggy(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={55} tone="violet" starCount={40} />
      <Hills y={270} height={90} seed={3} color="#6C68B5" />
      <Hills y={300} height={50} seed={6} color="#524EA0" />
      <CrateredGround y={296} depth={144} seed={12} craterCount={3} color="#9C9FD8" />
      <path d="M0 376H80M0 366H90" fill="none" stroke="#6A66B0" strokeWidth={4} strokeDasharray="2 7" />
      <ellipse cx={150} cy={380} rx={110} ry={9} fill={PALETTE.shadow} opacity={0.25} />
      <ellipse cx={320} cy={366} rx={28} ry={6} fill={PALETTE.shadow} opacity={0.25} />
      <LunarRover x={142} y={380} scale={1.6} />
      <path d="M268 362Q274 316 296 296" fill="none" stroke={PALETTE.white} strokeWidth={3} strokeDasharray="1 9" />
      <Astronaut x={312} y={286} scale={1.15} rotation={6} pose="jump" visor="gold" />
      <Rock x={346} y={426} scale={1.4} />
      <Rock x={292} y={428} scale={0.6} color={PALETTE.lightMetal} />
      <Sparkle x={284} y={408} radius={7} />
    </SceneFrame>
  );
}
