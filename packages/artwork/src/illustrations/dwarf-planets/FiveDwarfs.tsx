import type { ReactElement } from 'react';
import { Ceres } from '../../parts/bodies/Ceres';
import { Pluto } from '../../parts/bodies/Pluto';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Eris } from './parts/Eris';

function Haumea(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <OrbitPath radius={82} radiusY={20} half="far" width={3} opacity={0.9} />
      <g transform="scale(1.4 0.8)">
        <Sphere radius={40} color="#DDE3F7">
          <Mottling seed={2} count={16} maxRadius={14} color={PALETTE.midMetal} />
          <circle cx={34} cy={-24} r={22} fill="#C9807A" />
        </Sphere>
      </g>
      <OrbitPath radius={82} radiusY={20} half="near" width={3} opacity={0.9} />
    </Group>
  );
}

export function FiveDwarfs(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={625} tone="magenta" />
      <Pluto x={112} y={196} radius={70} />
      <Eris x={288} y={196} radius={68} />
      <Sphere x={68} y={346} radius={42} color="#DB8560">
        <Mottling seed={8} count={20} maxRadius={18} color="#F6C39A" />
      </Sphere>
      <Haumea x={212} y={346} rotation={-14} />
      <Ceres x={344} y={350} radius={28} />
    </SceneFrame>
  );
}
