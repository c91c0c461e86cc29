import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Nuri(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-0.85, 0.85]} diameter={1.3} height={1.4} />
      <FinPair path="M1.7 1.300H2.600V2.300L1.7 4Z" />
      <Hull
        profile={[
          [1.3, 3.5],
          [22, 3.5],
          [25.5, 2.6],
          [43, 2.6],
        ]}
        tipY={47.2}
        bands={[[1.3, 3, LIVERY.gray]]}
        seams={[11, 22, 25.5, 35.5, 40]}
      >
        <FlagDecal flag="korea" y={18} width={2.9} />
        <path d="M-.5 28V33" stroke={LIVERY.blue} strokeWidth={0.4} />
        <path d="M.3 29V34" stroke={LIVERY.red} strokeWidth={0.4} />
      </Hull>
    </Vehicle>
  );
}
