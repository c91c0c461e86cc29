import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function LongMarch5(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-5, 5, -3.5, 3.5, -1, 1]} diameter={1.4} height={1.6} />
      <FinPair path="M5.8 1.500H8.200V3L5.8 6.500Z" />
      <Hull
        profile={[
          [1.5, 5],
          [44, 5],
          [44.6, 5.2],
          [49.5, 5.2],
        ]}
        tipY={57}
        bands={[
          [22, 23, LIVERY.blue],
          [32, 33, LIVERY.blue],
          [42.5, 43.4, LIVERY.blue],
        ]}
        seams={[6, 36]}
      >
        <FlagDecal flag="china" y={48} width={3} />
      </Hull>
      <BoosterPair
        x={4.25}
        profile={[
          [1.5, 3.35],
          [22, 3.35],
        ]}
        tipY={28.5}
        tipX={-1.4}
        bands={[
          [5.5, 6.3, LIVERY.blue],
          [20.5, 21.3, LIVERY.red],
        ]}
        seams={[13]}
      />
    </Vehicle>
  );
}
