import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Electron(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-0.4, 0.4, 0]} diameter={0.33} height={0.4} />
      <Hull
        profile={[
          [0.35, 1.2],
          [16.2, 1.2],
        ]}
        tipY={18}
        color={LIVERY.carbon}
        bands={[
          [0.35, 0.7, LIVERY.gray],
          [7.2, 11, LIVERY.white],
          [12, 12.3, LIVERY.red],
          [13.6, 14.7, LIVERY.white],
          [15.4, 15.5, LIVERY.gray],
        ]}
      >
        <path d="M0 2V6.4" stroke={LIVERY.white} strokeWidth={0.3} strokeDasharray="0.2 0.48" />
        <circle cy={16.3} r={0.26} fill={LIVERY.red} />
      </Hull>
    </Vehicle>
  );
}
