import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { InternationalSpaceStation } from '../../parts/spacecraft/InternationalSpaceStation';

export function HomeInOrbit(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={20} tone="blue" />
      <Sun x={290} y={368} radius={20} coronaScale={7} />
      <EarthHorizon x={220} y={370} rotation={-3} />
      <InternationalSpaceStation x={202} y={236} rotation={-10} scale={1.72} />
    </SceneFrame>
  );
}
