import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { R7LowerStages } from './R7LowerStages';
import { Vehicle } from './Vehicle';

/** The crew configuration, with its escape tower. */
export function Soyuz(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <R7LowerStages color={LIVERY.olive} tailColor={LIVERY.foam} />
      <FinPair path="M1.4 37.200H1.800V39.200H1.400Z" color={LIVERY.gray} />
      <Hull
        profile={[
          [28.6, 2.66],
          [35, 2.66],
          [35.6, 3],
          [41, 3],
          [43.8, 0.7],
          [46, 0.7],
          [46.2, 1.2],
          [47, 0.6],
          [48.6, 0.5],
        ]}
        tipY={49.5}
        bands={[
          [28.6, 30.8, LIVERY.foam],
          [30.8, 35, LIVERY.olive],
          [36.4, 36.9, LIVERY.red],
          [36.9, 37.4, LIVERY.blue],
        ]}
        seams={[41]}
      />
    </Vehicle>
  );
}
