import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { VostokCapsule } from '../../parts/spacecraft/VostokCapsule';
import { VostokHelmet } from './parts/VostokHelmet';

export function Gagarin(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={61} tone="blue" />
      <Sun x={36} y={338} radius={20} coronaScale={6} />
      <EarthHorizon x={220} y={326} rotation={-4} />
      <VostokCapsule x={240} y={226} rotation={66} scale={1.75}>
        <Group rotation={-66}>
          <ellipse cy={112} rx={92} ry={62} fill={PALETTE.orange} />
          <VostokHelmet y={-10} scale={2.6} />
        </Group>
      </VostokCapsule>
    </SceneFrame>
  );
}
