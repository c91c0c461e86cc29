import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Vulcan(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-1.3, 1.3]} diameter={2} height={2.6} />
      <Nozzles offsets={[-3.6, 3.6]} diameter={1.4} height={1.5} y={0.6} />
      <BoosterPair
        x={3.6}
        profile={[
          [2, 1.6],
          [20, 1.6],
        ]}
        tipY={23}
        seams={[4, 20]}
      />
      <Hull
        profile={[
          [2.4, 5.4],
          [52, 5.4],
        ]}
        tipY={61.6}
        bands={[[2.4, 4.5, LIVERY.gray]]}
        seams={[33, 38, 46]}
      >
        <path d="M-2.7 5H2.700V33Q.8 29 1.4 23 0 27 .2 32-2 26-1 19-2.4 22-2.7 28Z" fill={LIVERY.red} />
        <path d="M-.6 5Q-1.4 11 .6 17 0 11 1.2 5Z" fill={LIVERY.white} />
        <FlagDecal flag="usa" y={50} width={3} />
      </Hull>
      <BoosterPair
        x={2.4}
        profile={[
          [2, 1.6],
          [20, 1.6],
        ]}
        tipY={23}
        seams={[4, 20]}
      />
    </Vehicle>
  );
}
