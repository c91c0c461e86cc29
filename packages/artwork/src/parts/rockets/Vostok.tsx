import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { R7LowerStages } from './R7LowerStages';
import { Vehicle } from './Vehicle';

export function Vostok(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <R7LowerStages color={LIVERY.steel} tailColor={LIVERY.gray} />
      <Hull
        profile={[
          [28.6, 2.6],
          [34.6, 2.6],
          [37.6, 0.9],
        ]}
        tipY={38.4}
        bands={[[28.6, 31.4, LIVERY.olive]]}
        seams={[34.6]}
      >
        <circle cy={33.2} r={0.8} fill={LIVERY.carbon} />
        <circle cy={33.2} r={0.5} fill={LIVERY.gray} />
      </Hull>
    </Vehicle>
  );
}
