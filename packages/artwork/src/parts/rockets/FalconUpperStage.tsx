import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

/** The second stage and fairing of a Falcon, 26 m tall. */
export function FalconUpperStage(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[0]} diameter={3} height={3.5} />
      <Hull
        profile={[
          [3.4, 3.7],
          [12.8, 3.7],
          [14.2, 5.2],
          [19.5, 5.2],
        ]}
        tipY={26}
        seams={[12.7]}
      >
        <circle cy={18} r={1.3} fill={LIVERY.blue} />
        <path d="M-1.6 17.200Q0 17.6 1.6 19.2" stroke={LIVERY.white} strokeWidth={0.3} fill="none" />
      </Hull>
    </Vehicle>
  );
}
