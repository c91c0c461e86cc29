import type { ReactElement } from 'react';
import { Mercury } from '../../parts/bodies/Mercury';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Clip, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

const PLANET_RADIUS = 122;
const CORE_RADIUS = PLANET_RADIUS * 0.83;

function Cutaway(): ReactElement {
  return (
    <g>
      <Clip shape={<path d="M0-122A122 122 0 0 1 0 122 46 122 0 0 1 0-122Z" />}>
        <circle r={PLANET_RADIUS} fill="#A8566B" />
      </Clip>
      <Gradient direction="horizontal" colors={[PALETTE.cream, PALETTE.gold, PALETTE.orange]}>
        <path d={`M0 ${-CORE_RADIUS}a1 1 0 0 1 0 ${2 * CORE_RADIUS}Z`} />
      </Gradient>
      <Gradient direction="horizontal" colors={['#E0603F', PALETTE.gold]}>
        <path d={`M0 ${-CORE_RADIUS}a0.36 1 0 0 0 0 ${2 * CORE_RADIUS}Z`} />
      </Gradient>
    </g>
  );
}

export function MetalHeart(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={62} tone="teal" />
      <Moon x={314} y={192} radius={77} />
      <Group x={140} y={296} scale={0.89}>
        <Mercury radius={PLANET_RADIUS} />
        <Cutaway />
      </Group>
    </SceneFrame>
  );
}
