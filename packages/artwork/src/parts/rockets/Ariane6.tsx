import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { BoosterPair, Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function Ariane6({ boosterCount = 4, ...transform }: TransformProps & { boosterCount?: 2 | 4 }): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[0]} diameter={2.3} height={3} />
      <SolidBoosters x={4.4} />
      <Hull
        profile={[
          [2.8, 4],
          [5, 5.4],
          [53, 5.4],
        ]}
        tipY={63}
        bands={[
          [21, 24, LIVERY.steel],
          [36, 39, LIVERY.steel],
        ]}
        seams={[6, 30, 43]}
      >
        <FlagDecal flag="europe" y={49} width={3.4} />
        <path d="M-2.7 25Q1 27 2.7 34V30.500Q1 26-2.7 25Z" fill={LIVERY.blue} />
        <circle cy={32.5} cx={-0.6} r={1} fill={LIVERY.blue} />
      </Hull>
      {boosterCount === 4 && <SolidBoosters x={2.2} />}
    </Vehicle>
  );
}

function SolidBoosters({ x }: { x: number }): ReactElement {
  return (
    <>
      <Nozzles offsets={[-x, x]} diameter={2.2} height={1.6} />
      <BoosterPair
        x={x}
        profile={[
          [1.5, 3.4],
          [16, 3.4],
        ]}
        tipY={22}
        tipX={-1.1}
        bands={[
          [13, 14, LIVERY.blue],
          [16, 22, LIVERY.steel],
        ]}
        seams={[3.5]}
      />
    </>
  );
}
