import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Sun } from '../../parts/bodies/Sun';
import { Venus } from '../../parts/bodies/Venus';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Space } from '../../parts/core/sky';

export function RockyPlanets(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={33} tone="ember" />
      <Sun x={-10} y={70} radius={84} coronaScale={2.6} />
      <path
        d="M14 230C70 290 120 240 136 196S270 84 290 170 130 250 70 300 150 470 232 392 260 280 322 250"
        fill="none"
        stroke="#FFF3D690"
        strokeWidth={2.5}
        strokeDasharray="1 9"
      />
      <Mercury x={72} y={196} radius={30} lightAngle={236} />
      <Venus x={214} y={184} radius={56} lightAngle={208} />
      <Earth x={150} y={338} radius={62} lightAngle={238} />
      <Mars x={322} y={352} radius={42} />
      <Tycho x={342} y={236} scale={0.38} rotation={12} />
    </SceneFrame>
  );
}
