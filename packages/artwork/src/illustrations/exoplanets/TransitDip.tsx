import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Arrow } from '../../parts/diagram/Arrow';

function LightCurve(): ReactElement {
  return (
    <g>
      <rect x={20} y={326} width={360} height={98} rx={20} fill={PALETTE.cream} />
      {createRange(11).map((index) => (
        <path key={index} d={`M${50 + index * 30} 334V416`} stroke={PALETTE.orange} opacity={0.25} />
      ))}
      <path
        d="M38 350H110C128 350 124 396 144 396H256C276 396 272 350 290 350H362V414H38Z"
        fill={PALETTE.gold}
        opacity={0.45}
      />
      <path
        fill="none"
        d="M38 350H110C128 350 124 396 144 396H256C276 396 272 350 290 350H362"
        stroke={PALETTE.purple}
        strokeWidth={5}
      />
      <circle cx={200} cy={396} r={9} fill={PALETTE.coral} stroke={PALETTE.white} strokeWidth={3} />
    </g>
  );
}

export function TransitDip(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={43} tone="ember" />
      <Sun x={200} y={212} radius={90} />
      {[52, 348].map((x) => (
        <circle
          key={x}
          cx={x}
          cy={224}
          r={22}
          fill={PALETTE.deepShadow}
          stroke={PALETTE.violet}
          strokeWidth={2}
          strokeDasharray="4 6"
        />
      ))}
      <Arrow from={{ x: 82, y: 224 }} to={{ x: 168, y: 224 }} color={PALETTE.white} isDashed width={3} />
      <Arrow from={{ x: 232, y: 224 }} to={{ x: 318, y: 224 }} color={PALETTE.white} isDashed width={3} />
      <Sphere x={200} y={224} radius={24} color={PALETTE.deepShadow} haloColor={PALETTE.white} shading="none" />
      <LightCurve />
    </SceneFrame>
  );
}
