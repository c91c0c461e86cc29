import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { MarsDesert } from '../../parts/landers/sites/MarsDesert';
import { Cloud } from '../../parts/scenery/Cloud';

function Volcano(): ReactElement {
  return (
    <g>
      <path d="M-10 340Q64 232 156 196H244Q336 232 410 340V372H-10Z" fill="#D9653F" />
      <path d="M226 196H244Q336 232 410 340V372H330Q300 260 226 196Z" fill="#A8463F" />
      <path
        d="M150 220Q96 256 56 318M188 222Q178 270 156 318M212 226Q220 270 226 306"
        fill="none"
        stroke="#EE8A58"
        strokeWidth={4}
      />
      <ellipse cx={200} cy={197} rx={45} ry={9} fill="#F5A06B" />
      <ellipse cx={200} cy={197} rx={33} ry={5.5} fill="#853A45" />
      <path d="M0 340l40 6 34-6 50 10 46-6 50 8 56-8 50 4 74-10v40H0Z" fill="#8F3B40" />
    </g>
  );
}

function Everest(): ReactElement {
  return (
    <Group x={286} y={378}>
      <path d="M-62 0-28-38-20-35 0-72 26-34 34-38 62 0Z" fill="#7F8BE0" />
      <path d="M-15-44 0-72 18-46 7-50 0-41-6-50Z" fill={PALETTE.white} />
      <path d="M0-72 26-34 34-38 62 0H12L2-34Z" fill={PALETTE.shadow} opacity={0.3} />
    </Group>
  );
}

export function OlympusMons(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#53306F', '#D9837A', '#FFD09A', '#FFD09A']} />
      <Glow x={60} y={160} radius={80} color={PALETTE.cream} />
      <circle cx={60} cy={160} r={10} fill={PALETTE.white} />
      <Volcano />
      <Cloud x={92} y={290} scale={0.6} color={PALETTE.cream} />
      <Cloud x={330} y={270} scale={0.5} color={PALETTE.cream} />
      <MarsDesert y={380} seed={3} />
      <Everest />
      <path d="M250 196H378M294 306H378" fill="none" stroke={PALETTE.white} strokeWidth={2} strokeDasharray="1 6" />
      <Arrow from={{ x: 380, y: 376 }} to={{ x: 380, y: 198 }} color={PALETTE.white} width={3} isDoubleHeaded />
    </SceneFrame>
  );
}
