import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Neutron(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-1.8, 1.8, 0]} diameter={1.4} height={1} />
      <FinPair path="M3 .6 4.3 0 4.1 4 3.3 16ZM2.6 27.5 4.5 27.300V28.400L2.5 31Z" color={LIVERY.nozzle} />
      <Hull
        profile={[
          [0.9, 6.4],
          [6, 7],
          [13, 6.9],
          [22, 6.1],
          [32, 5.1],
        ]}
        tipY={42.8}
        color={LIVERY.carbon}
        bands={[
          [25.5, 26.1, LIVERY.red],
          [31.6, 31.8, LIVERY.gray],
        ]}
      >
        <path d="M0 31.800V43" stroke={LIVERY.gray} strokeWidth={0.15} />
        <path d="M0 9V22" stroke={LIVERY.white} strokeWidth={1} strokeDasharray="0.6 1.4" />
      </Hull>
    </Vehicle>
  );
}
