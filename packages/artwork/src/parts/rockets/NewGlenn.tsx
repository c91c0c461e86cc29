import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function NewGlenn(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-2.5, 2.5, 0]} diameter={2.1} height={2} />
      <FinPair path="M3.4 10H6.200V14L3.4 28Z" color={LIVERY.gold} />
      <FinPair path="M3.4 52H6.200V53.800L3.4 57Z" color={LIVERY.gold} />
      <Hull
        profile={[
          [1.6, 8.5],
          [7, 8.5],
          [10, 7],
          [86, 7],
        ]}
        tipY={98}
        bands={[
          [1.6, 10, LIVERY.copper],
          [10, 11, LIVERY.blue],
          [49, 50, LIVERY.blue],
          [50, 59, LIVERY.copper],
        ]}
        seams={[68, 76]}
      >
        <path d="M-.4 17C-4 28-2.5 39 1.4 46 3.4 36 2.8 26-.4 17Z" fill={LIVERY.blue} />
        <path d="M-.4 18 .8 41M0 27l-2.4 3M.3 32l2.4 2" stroke={LIVERY.white} strokeWidth={0.3} />
        <FlagDecal flag="usa" y={72} width={3.4} />
      </Hull>
    </Vehicle>
  );
}
