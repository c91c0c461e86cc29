import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles, Truss } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function LongMarch2F(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-2.9, 2.9, -0.8, 0.8]} diameter={1.2} height={1.3} />
      <FinPair path="M3.9 1.200H6V2.600L3.9 5ZM1.8 45H2.300V47.400H1.800Z" color={LIVERY.steel} />
      <Hull
        profile={[
          [1.2, 3.35],
          [39, 3.35],
          [40, 3.8],
          [48, 3.8],
          [51.5, 0.9],
          [54.5, 0.8],
          [54.7, 1.2],
          [55.5, 0.6],
          [57.3, 0.5],
        ]}
        tipY={58.3}
        bands={[
          [17, 17.8, LIVERY.red],
          [23.5, 25, LIVERY.carbon],
          [30, 30.7, LIVERY.blue],
          [38, 38.8, LIVERY.red],
        ]}
        seams={[8, 48]}
      >
        <Truss y={23.5} width={3.2} height={1.5} color={LIVERY.white} />
        <FlagDecal flag="china" y={43.5} width={2.4} />
      </Hull>
      <BoosterPair
        x={2.9}
        profile={[
          [1.2, 2.25],
          [13.5, 2.25],
          [16.6, 0.2],
        ]}
        bands={[
          [4, 4.6, LIVERY.blue],
          [12.7, 13.5, LIVERY.red],
        ]}
      />
    </Vehicle>
  );
}
