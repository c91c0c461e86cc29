import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { getBlobPath } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Specks } from '../../parts/scenery/Specks';

const JET_ANGLES = [-112, -82, -54, -24, 4];
const ICE_PATCHES = [
  { x: 176, y: 256, radius: 19 },
  { x: 216, y: 232, radius: 12 },
  { x: 160, y: 300, radius: 12 },
  { x: 246, y: 296, radius: 16 },
  { x: 204, y: 326, radius: 8 },
  { x: 272, y: 256, radius: 8 },
];

export function DirtySnowball(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={612} tone="teal" />
      <Glow x={210} y={270} radius={240} color="#5CF0D8" />
      <circle cx={214} cy={276} r={156} fill={PALETTE.cyan} fillOpacity={0.12} />
      {JET_ANGLES.map((rotation) => (
        <Group key={rotation} x={220} y={284} rotation={rotation}>
          <Gradient colors={['#FFFFFF00', '#FFFFFFAA', PALETTE.white]}>
            <path d="M-2-50-26-200H26L2-50Z" />
          </Gradient>
          <Specks seed={rotation} x={-20} y={-190} width={40} height={90} count={22} />
        </Group>
      ))}
      <Asteroid x={220} y={284} radius={108} seed={6} tilt={-16} color="#5E5580" />
      {ICE_PATCHES.map((patch) => (
        <path key={patch.x} d={getBlobPath({ ...patch, seed: patch.x, roughness: 0.9 })} fill="#DDF6FF" />
      ))}
    </SceneFrame>
  );
}
