import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles, Truss } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Gslv(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-2.5, 2.5, 0]} diameter={1.3} height={1.1} />
      <Hull
        profile={[
          [1, 2.8],
          [40.5, 2.8],
          [41.3, 3.6],
          [45, 3.6],
        ]}
        tipY={49.1}
        bands={[
          [1, 20, LIVERY.gray],
          [21, 22.6, LIVERY.carbon],
          [32, 39, LIVERY.steel],
          [31, 32, LIVERY.carbon],
        ]}
        seams={[7, 13, 27, 40.5]}
      >
        <Truss y={21} width={2.7} height={1.6} color={LIVERY.white} />
        <FlagDecal flag="india" y={43.7} width={2.2} />
      </Hull>
      <FinPair path="M3.4 1H4.700V2.200L3.4 4Z" color={LIVERY.brick} />
      <BoosterPair
        x={2.5}
        profile={[
          [1, 2.1],
          [17.5, 2.1],
        ]}
        tipY={20.5}
        bands={[
          [9, 9.6, LIVERY.brick],
          [17, 17.6, LIVERY.brick],
        ]}
        seams={[3.5]}
      />
    </Vehicle>
  );
}
