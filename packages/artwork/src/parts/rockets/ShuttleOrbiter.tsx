import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

/** The orbiter seen from above, 36 m long. */
export function ShuttleOrbiter(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-1.5, 1.5, 0]} diameter={2.1} height={2.6} />
      <FinPair path="M2 3.2 11.9 4.400V6.500Q11.7 7.7 10.5 8.800L5.4 14 2.5 28Z" color={LIVERY.carbon} />
      <FinPair path="M2 3.6 10.7 4.800V6.300L4.8 13.5 2.3 27Z" />
      <Hull
        profile={[
          [2.4, 5.6],
          [28, 5.2],
        ]}
        tipY={36}
        bands={[[34.6, 36, LIVERY.carbon]]}
        seams={[8, 12.5, 17, 21.5, 26]}
      >
        <path d="M0 8V26" stroke={LIVERY.gray} strokeWidth={0.2} />
        <path d="M-1.6 29.600Q0 31.8 1.6 29.6" fill="none" stroke={LIVERY.carbon} strokeWidth={0.9} />
      </Hull>
      <BoosterPair
        x={2}
        profile={[
          [2.4, 2],
          [5.5, 2.2],
        ]}
        tipY={8.5}
      />
      <path d="M0 .5 .4 3 0 10-.4 3Z" fill={LIVERY.nozzle} />
      <FlagDecal flag="usa" x={-6.3} y={7.5} width={2.6} />
      <circle cx={6.3} cy={7.5} r={1.1} fill={LIVERY.blue} />
    </Vehicle>
  );
}
