import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function TerranR(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-1.9, 1.9, -0.65, 0.65]} diameter={1.3} height={1.7} />
      <FinPair path="M2.6 3H4.300V8L2.6 22ZM2.6 52H4.200V54H2.600Z" color={LIVERY.nozzle} />
      <Hull
        profile={[
          [1.5, 5.4],
          [78, 5.4],
        ]}
        tipY={87}
        bands={[
          [1.5, 7, LIVERY.carbon],
          [49, 58, LIVERY.carbon],
        ]}
        seams={[27, 69]}
      >
        <path d="M-1.2 6 0 16 1.2 6Z" fill={LIVERY.carbon} />
        <circle cy={41} r={1.4} fill="none" stroke={LIVERY.carbon} strokeWidth={0.5} />
        <FlagDecal flag="usa" y={64} width={2.8} />
      </Hull>
    </Vehicle>
  );
}
