import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Pslv(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-1.95, 1.95, 0]} diameter={0.9} height={1} />
      <Hull
        profile={[
          [0.9, 2.8],
          [35.5, 2.8],
          [36.2, 3.2],
          [40.5, 3.2],
        ]}
        tipY={44}
        bands={[
          [0.9, 7, LIVERY.brick],
          [10.5, 14, LIVERY.brick],
          [17.5, 22.5, LIVERY.brick],
          [29.5, 33, LIVERY.brick],
        ]}
        seams={[26, 35.5]}
      >
        <FlagDecal flag="india" y={38.7} width={2} />
      </Hull>
      {[-1.95, 1.95, 0].map((x) => (
        <Hull
          key={x}
          x={x}
          profile={[
            [0.9, 1.05],
            [12, 1.05],
          ]}
          tipY={13.8}
          bands={[[12, 13.8, LIVERY.red]]}
          seams={[3, 6, 9]}
        />
      ))}
    </Vehicle>
  );
}
