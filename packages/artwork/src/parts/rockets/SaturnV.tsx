import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function SaturnV(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-4.4, 4.4, 0]} diameter={3.7} height={4.5} />
      <FinPair path="M6 4.5 9.5 4V6L5.5 10.500Z" color={LIVERY.steel} />
      <Hull
        profile={[
          [100, 0.9],
          [104, 0.7],
          [104.3, 1.3],
          [105, 0.7],
          [109.3, 0.7],
        ]}
        tipY={110.6}
      />
      <Hull
        profile={[
          [4.3, 10.1],
          [66.5, 10.1],
          [72, 6.6],
          [85.5, 6.6],
          [94, 3.9],
          [98.3, 3.9],
          [101.4, 0.7],
        ]}
        bands={[
          [84.5, 85.5, LIVERY.carbon],
          [94, 98.3, LIVERY.gray],
        ]}
        seams={[24, 42, 47, 66.5]}
      >
        <path
          d="M-5.1 4H-2.600V17H-5.100ZM0 4H2.600V17H0ZM-5.1 37H-2.600V47H-5.100ZM0 37H2.600V47H0ZM-5.1 64H-2.600V66.500L-1.7 72H-5.100ZM0 64H2.600V66.500L1.7 72H0ZM-1.7 72H0V75H-1.700ZM1.7 72H3.400V75H1.700Z"
          fill={LIVERY.carbon}
        />
        <FlagDecal flag="usa" y={32} width={4.6} />
        <path d="M0 20V27M0 51V61" stroke={LIVERY.red} strokeWidth={1.2} strokeDasharray="1 1.9" />
      </Hull>
      <BoosterPair
        x={4.8}
        profile={[
          [4, 4],
          [13, 0.5],
        ]}
        bands={[[4, 7, LIVERY.gray]]}
      />
    </Vehicle>
  );
}
