import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function VegaC(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[0]} diameter={2} height={1.1} />
      <Hull
        profile={[
          [1, 3.4],
          [12.5, 3.4],
          [15, 2.4],
          [22, 2.4],
          [23, 2.1],
          [26, 2.1],
          [27, 3.3],
          [30.5, 3.3],
        ]}
        tipY={34.8}
        bands={[
          [12.1, 12.5, LIVERY.carbon],
          [21.6, 22, LIVERY.carbon],
          [25, 26, LIVERY.gray],
        ]}
        seams={[2.2, 15, 27]}
      >
        <FlagDecal flag="europe" y={29.5} width={1.9} />
        <path d="M-1.7 4Q.6 6 1.7 11V8Q.6 5-1.7 4Z" fill={PALETTE.sky} />
        <circle cy={18.5} r={0.7} fill={LIVERY.blue} />
      </Hull>
    </Vehicle>
  );
}
