import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

/** The ship, 52.1 m tall, with its heat shield on the right. */
export function StarshipUpperStage(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <FinPair path="M4.4 .5H8.600V8L4.4 14.500ZM4 38.5 7.2 39V41.500L2 48.500Z" color={LIVERY.carbon} />
      <Hull
        profile={[
          [0, 9],
          [36, 9],
        ]}
        tipY={52.1}
        color={LIVERY.steel}
        seams={[7, 14, 21, 28, 35]}
      >
        <path d="M1 0V12L.2 13V16L1 17V35Q1 44-4.5 47V53H5V0Z" fill={LIVERY.carbon} />
      </Hull>
    </Vehicle>
  );
}
