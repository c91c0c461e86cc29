import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Sls(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-6.2, 6.2]} diameter={3.7} height={2.2} />
      <Nozzles offsets={[-1.8, 1.8]} diameter={2.4} height={3} y={0.6} />
      <Hull
        profile={[
          [86, 1.1],
          [96, 1.1],
        ]}
        tipY={98.3}
        seams={[91]}
      />
      <Hull
        profile={[
          [3.4, 8.4],
          [63, 8.4],
          [71.5, 5.1],
          [76, 5.1],
          [77, 5.5],
          [82.5, 5.5],
          [85.5, 3.6],
          [88.5, 1.1],
        ]}
        bands={[
          [7, 71.5, LIVERY.foam],
          [44, 51, LIVERY.darkFoam],
        ]}
        seams={[18, 31, 63, 76, 82]}
      >
        <path d="M-2.4 8V45" stroke={LIVERY.sand} strokeWidth={0.4} />
        <circle cy={79.5} r={1.2} fill={LIVERY.blue} />
      </Hull>
      <BoosterPair
        x={6.2}
        profile={[
          [2, 5.2],
          [5, 3.7],
          [48.5, 3.7],
          [53, 1],
        ]}
        tipY={54}
        seams={[6, 14, 22, 30, 38, 47]}
        bands={[[44, 44.8, LIVERY.carbon]]}
      >
        <path d="M0 29V40" stroke={LIVERY.red} strokeWidth={1.3} strokeDasharray="1.1 2" />
      </BoosterPair>
    </Vehicle>
  );
}
