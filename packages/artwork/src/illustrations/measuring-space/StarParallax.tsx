import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

function DistantStars(): ReactElement {
  return (
    <g>
      <rect x={20} y={144} width={360} height={52} rx={26} fill={PALETTE.purple} opacity={0.4} />
      {createRange(12).map((index) => (
        <Sparkle key={index} x={42 + index * 29} y={158 + ((index * 11) % 26)} radius={4 + (index % 3)} />
      ))}
    </g>
  );
}

function SightLine({ earthX, apparentX, color }: { earthX: number; apparentX: number; color: string }): ReactElement {
  return (
    <g>
      <path d={`M${earthX} 364 ${apparentX} 170`} stroke={color} strokeWidth={3} strokeDasharray="7 7" />
      <circle cx={apparentX} cy={170} r={16} fill={PALETTE.navy} stroke={color} strokeWidth={3} />
      <Sparkle x={apparentX} y={170} radius={11} color={PALETTE.orange} />
    </g>
  );
}

export function StarParallax(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={33} tone="midnight" />
      <DistantStars />
      <path d="M76 364 200 246 324 364Z" fill={PALETTE.sky} opacity={0.12} />
      <OrbitPath x={200} y={364} radius={124} radiusY={42} opacity={0.7} />
      <SightLine earthX={76} apparentX={280} color={PALETTE.cyan} />
      <SightLine earthX={324} apparentX={120} color={PALETTE.pink} />
      <Star x={200} y={246} radius={16} color={PALETTE.orange} hasSpikes />
      <Sun x={200} y={364} radius={30} />
      <Earth x={76} y={364} radius={26} lightAngle={0} />
      <Earth x={324} y={364} radius={26} lightAngle={180} longitude={90} />
    </SceneFrame>
  );
}
