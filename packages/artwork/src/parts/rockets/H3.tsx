import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function H3(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-3.9, 3.9, -1.2, 1.2]} diameter={1.9} height={2.4} />
      <Hull
        profile={[
          [2.3, 4.6],
          [5, 5.3],
          [54, 5.3],
        ]}
        tipY={63}
        bands={[
          [6, 34, LIVERY.foam],
          [23, 26, LIVERY.darkFoam],
          [34, 39, LIVERY.carbon],
          [39, 45, LIVERY.foam],
        ]}
        seams={[46.5]}
      >
        <FlagDecal flag="japan" y={30} width={3.4} />
        <path d="M-1.8 50 0 58 1.8 50 0 52.500Z" fill={LIVERY.carbon} />
      </Hull>
      <BoosterPair
        x={3.9}
        profile={[
          [1.8, 2.5],
          [13, 2.5],
        ]}
        tipY={16.4}
        seams={[3.5, 13]}
      />
    </Vehicle>
  );
}
