import type { ReactElement } from 'react';
import { Enceladus } from '../../parts/bodies/Enceladus';
import { Saturn } from '../../parts/bodies/Saturn';
import { Titan } from '../../parts/bodies/Titan';
import { SceneFrame } from '../../parts/core/frames';
import { Space } from '../../parts/core/sky';
import { Cassini } from '../../parts/spacecraft/Cassini';

export function CassiniOrbit(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={516} />
      <Saturn x={250} y={288} radius={100} tilt={-20} ringOpening={0.34} />
      <Titan x={350} y={402} radius={15} />
      <Enceladus x={232} y={130} radius={7} />
      <Cassini x={82} y={204} scale={0.76} rotation={-24} />
    </SceneFrame>
  );
}
