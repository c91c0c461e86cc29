import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles, Truss } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Lvm3(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-3.7, 3.7]} diameter={2.5} height={1.6} />
      <Nozzles offsets={[-0.9, 0.9]} diameter={1.3} height={1.6} y={1.4} />
      <Hull
        profile={[
          [3, 4],
          [31.5, 4],
          [32.8, 5],
          [37.5, 5],
        ]}
        tipY={43.4}
        bands={[
          [3, 5, LIVERY.gray],
          [19.5, 23, LIVERY.carbon],
          [23, 30, LIVERY.steel],
        ]}
        seams={[12, 32.8]}
      >
        <Truss y={20} width={3.8} height={2.5} color={LIVERY.gray} />
        <FlagDecal flag="india" y={36} width={2.8} />
      </Hull>
      <BoosterPair
        x={3.7}
        profile={[
          [1.4, 3.7],
          [3.4, 3.2],
          [22, 3.2],
        ]}
        tipY={26.4}
        bands={[
          [8, 8.4, LIVERY.brick],
          [15, 15.4, LIVERY.brick],
          [21.6, 22, LIVERY.brick],
        ]}
        seams={[3.4]}
      >
        <FlagDecal flag="india" y={18.5} width={1.8} />
      </BoosterPair>
    </Vehicle>
  );
}
