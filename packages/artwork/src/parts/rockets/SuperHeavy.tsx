import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles, Truss } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

/** Starship's booster, 72.3 m tall. */
export function SuperHeavy(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-3.8, 3.8, -2.3, 2.3, -0.8, 0.8]} diameter={1.4} height={2} />
      <FinPair path="M4.4 63H8.200V64.300H4.400Z" color={LIVERY.nozzle} />
      <FinPair path="M4.4 5H5.500V22L4.4 30Z" color={LIVERY.gray} />
      <Hull
        profile={[
          [68, 8],
          [69, 8],
        ]}
        tipY={71.5}
        color={LIVERY.carbon}
      />
      <Truss y={69} width={8.4} height={3.3} color={LIVERY.steel} />
      <Hull
        profile={[
          [1.8, 9],
          [69, 9],
        ]}
        color={LIVERY.steel}
        bands={[[1.8, 4.5, LIVERY.carbon]]}
        seams={[12, 20, 28, 36, 44, 52, 60]}
      >
        <path d="M-.6 5V61" stroke={LIVERY.nozzle} strokeWidth={0.5} />
        <rect x={-1.6} y={63} width={3.2} height={1.3} fill={LIVERY.carbon} />
      </Hull>
    </Vehicle>
  );
}
