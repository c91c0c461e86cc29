import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function LongMarch10(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-6.9, -5.3, -3.7, -1.6, 0, 1.6, 3.7, 5.3, 6.9]} diameter={1.4} height={1.8} />
      <Hull
        profile={[
          [1.7, 5],
          [78, 5],
          [84, 1.2],
          [90.5, 0.9],
        ]}
        tipY={92.5}
        bands={[
          [6, 7, LIVERY.red],
          [41, 42, LIVERY.red],
          [56, 57, LIVERY.blue],
          [68, 69, LIVERY.blue],
        ]}
        seams={[22, 47, 78]}
      >
        <FlagDecal flag="china" y={73.5} width={3.2} />
      </Hull>
      <BoosterPair
        x={5.3}
        profile={[
          [1.7, 5],
          [43, 5],
        ]}
        tipY={51}
        bands={[
          [6, 7, LIVERY.red],
          [41, 42, LIVERY.red],
        ]}
        seams={[22]}
      />
    </Vehicle>
  );
}
