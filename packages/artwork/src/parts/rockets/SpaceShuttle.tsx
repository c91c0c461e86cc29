import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { ShuttleOrbiter } from './ShuttleOrbiter';
import { Vehicle } from './Vehicle';

export function SpaceShuttle(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Vehicle>
        <Nozzles offsets={[-6.3, 6.3]} diameter={3.6} height={2} />
        <Hull
          profile={[
            [9, 5],
            [11, 8.4],
            [45, 8.4],
          ]}
          tipY={56.1}
          color={LIVERY.foam}
          bands={[[38, 44, LIVERY.darkFoam]]}
        />
        <BoosterPair
          x={6.3}
          profile={[
            [1.8, 5.2],
            [4.6, 3.7],
            [40, 3.7],
            [44.5, 1],
          ]}
          tipY={45.5}
          seams={[5, 13, 21, 29]}
          bands={[[37, 37.8, LIVERY.carbon]]}
        />
      </Vehicle>
      <ShuttleOrbiter y={-3.5} />
    </Group>
  );
}
