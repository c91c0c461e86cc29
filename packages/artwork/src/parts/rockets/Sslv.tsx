import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Sslv(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[0]} diameter={1.3} height={0.8} />
      <FinPair path="M1 .7H2.200V1.700L1 3.200Z" color={LIVERY.brick} />
      <Hull
        profile={[
          [0.7, 2],
          [28.5, 2],
          [29, 2.2],
          [31, 2.2],
        ]}
        tipY={34}
        bands={[
          [0.7, 2.8, LIVERY.gray],
          [17, 19, LIVERY.brick],
          [23.5, 24.5, LIVERY.brick],
        ]}
        seams={[7.5, 12.3, 28.5]}
      >
        <FlagDecal flag="india" y={30.3} width={1.4} />
      </Hull>
    </Vehicle>
  );
}
