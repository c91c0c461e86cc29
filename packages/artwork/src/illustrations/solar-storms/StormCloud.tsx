import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Space } from '../../parts/core/sky';
import { ParticleSpray } from '../../parts/space-weather/ParticleSpray';
import { PlasmaCloud } from './parts/PlasmaCloud';

export function StormCloud(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={54} />
      <ParticleSpray
        x={30}
        y={170}
        innerRadius={110}
        outerRadius={330}
        spreadDegrees={170}
        rotation={30}
        count={80}
        opacity={0.55}
      />
      <PlasmaCloud x={96} y={204} rotation={30} scale={1.02} />
      <Sun x={30} y={170} radius={98} hasSpots />
      <Earth x={356} y={376} radius={24} lightAngle={212} />
    </SceneFrame>
  );
}
