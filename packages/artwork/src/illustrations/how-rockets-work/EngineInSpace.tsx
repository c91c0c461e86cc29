import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrionCapsule } from '../../parts/landers/OrionCapsule';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { Cloud } from '../../parts/scenery/Cloud';
import { Airplane } from '../../parts/scenery/vehicles';

const AIR_LAYER_RADII = [690, 674, 658, 642];

export function EngineInSpace(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={71} tone="midnight" />
      <Moon x={356} y={146} radius={20} />
      {AIR_LAYER_RADII.map((radius) => (
        <circle key={radius} cx={290} cy={1030} r={radius} fill={PALETTE.sky} fillOpacity={0.3} />
      ))}
      <Clip shape={<circle cx={290} cy={1030} r={622} />}>
        <rect y={400} width={400} height={40} fill={PALETTE.blue} />
        <path
          d="M130 440Q150 410 210 404H270Q280 420 240 424T220 440ZM330 404H400V432Q350 436 330 404Z"
          fill={PALETTE.green}
        />
      </Clip>
      <Cloud x={160} y={412} scale={0.4} />
      <Cloud x={364} y={406} scale={0.35} />
      <Airplane x={250} y={388} scale={0.42} />
      <Group x={250} y={198} rotation={58} scale={1.2}>
        <ExhaustFlame y={55} width={22} length={150} tone="blue" />
        <OrionCapsule />
      </Group>
    </SceneFrame>
  );
}
