import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Spectrum(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-0.65, 0.65, 0]} diameter={0.58} height={0.8} />
      <Hull
        profile={[
          [0.7, 2],
          [25, 2],
        ]}
        tipY={28}
        bands={[
          [0.7, 2.4, LIVERY.carbon],
          [17, 20, LIVERY.carbon],
          [22.6, 23.2, LIVERY.carbon],
        ]}
        seams={[8]}
      >
        <path d="M0 10.500V15" stroke={LIVERY.carbon} strokeWidth={0.55} strokeDasharray="0.4 0.85" />
      </Hull>
    </Vehicle>
  );
}
