import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { Space } from '../../parts/core/sky';
import { LightRays } from '../../parts/diagram/LightRays';
import { IceCrater } from '../../parts/landers/sites/IceCrater';
import { Mountains } from '../../parts/scenery/terrain';

export function PolarIce(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={65} tone="blue" />
      <Gradient direction="horizontal" colors={['#FFC83D88', '#FFC83D08']}>
        <rect y={168} width={400} height={96} />
      </Gradient>
      <Sun x={4} y={226} radius={58} />
      <Mountains y={290} height={50} peakCount={5} seed={8} hasSnow={false} color="#6E6098" />
      <IceCrater y={264} color="#BDB2C4" />
      <LightRays x={84} y={210} length={270} spacing={26} width={4} />
    </SceneFrame>
  );
}
