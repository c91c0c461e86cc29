import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

/** The N22 configuration, with a Starliner capsule. */
export function AtlasV(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-2.8, 2.8, -0.85, 0.85]} diameter={1.4} height={2} />
      <Hull
        profile={[
          [1.9, 3.8],
          [32, 3.8],
          [34, 3.05],
          [44.5, 3.05],
        ]}
        bands={[[5, 29.5, LIVERY.copper]]}
        seams={[15, 32, 37]}
      >
        <FlagDecal flag="usa" y={40} width={1.9} />
      </Hull>
      <Hull
        profile={[
          [44.5, 4.56],
          [49, 4.56],
          [51.8, 1.9],
          [52.4, 1.2],
        ]}
        bands={[
          [49, 52.4, LIVERY.gray],
          [48.6, 49, LIVERY.blue],
        ]}
        seams={[46.3]}
      >
        <rect x={-0.7} y={50} width={0.9} height={0.7} rx={0.2} fill={LIVERY.carbon} />
      </Hull>
      <BoosterPair
        x={2.8}
        profile={[
          [1.6, 1.6],
          [16, 1.6],
        ]}
        tipY={19.5}
        tipX={-0.6}
        seams={[3, 16]}
      />
    </Vehicle>
  );
}
