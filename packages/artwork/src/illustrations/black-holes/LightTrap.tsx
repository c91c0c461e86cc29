import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { BlackHole } from '../../parts/deep-sky/BlackHole';

function BentStarlight(): ReactElement {
  return (
    <g>
      {createRange(9).map((index) => (
        <circle
          key={index}
          cx={200}
          cy={246}
          r={128 + index * 13}
          fill="none"
          stroke={index % 2 === 0 ? PALETTE.gold : PALETTE.pink}
          strokeWidth={2}
          strokeDasharray={`${50 - index * 4} ${90 + index * 23}`}
          opacity={0.55 - index * 0.05}
          transform={`rotate(${index * 47} 200 246)`}
        />
      ))}
    </g>
  );
}

export function LightTrap(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={51} tone="ember" />
      <BentStarlight />
      <BlackHole x={200} y={250} radius={78} />
      <Tycho x={320} y={380} scale={0.44} rotation={-14} pose="think" />
    </SceneFrame>
  );
}
