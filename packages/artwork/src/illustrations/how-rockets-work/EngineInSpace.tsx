import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrionCapsule } from '../../parts/landers/OrionCapsule';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { Cloud } from '../../parts/scenery/Cloud';
import { Airplane } from '../../parts/scenery/vehicles';

const AIR_LAYER_RADII = [338, 324, 310, 296];

export function EngineInSpace(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={71} tone="midnight" />
      <Moon x={356} y={146} radius={20} />
      {AIR_LAYER_RADII.map((radius) => (
        <circle key={radius} cx={330} cy={664} r={radius} fill={PALETTE.sky} fillOpacity={0.3} />
      ))}
      <Earth x={330} y={664} radius={280} longitude={30} latitude={-30} shading="none" />
      <Cloud x={186} y={412} scale={0.36} rotation={-28} />
      <Cloud x={368} y={382} scale={0.35} />
      <Airplane x={258} y={372} scale={0.42} rotation={-14} />
      <Group x={250} y={198} rotation={58} scale={1.2}>
        <ExhaustFlame y={55} width={22} length={150} tone="blue" />
        <OrionCapsule />
      </Group>
    </SceneFrame>
  );
}
