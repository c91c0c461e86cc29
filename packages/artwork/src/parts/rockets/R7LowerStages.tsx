import type { ReactElement } from 'react';
import { FinPair, Nozzles, Truss } from './fittings';
import { Hull } from './Hull';
import { LIVERY } from './livery';

/** The core and conical boosters that Vostok and Soyuz share, 28.6 m tall. Belongs inside a `Vehicle`. */
export function R7LowerStages({ color, tailColor }: { color: string; tailColor: string }): ReactElement {
  const booster = (
    <>
      <Nozzles offsets={[-0.6, 0.6]} diameter={0.95} height={0.9} />
      <Hull
        profile={[
          [0.8, 2.7],
          [3, 2.7],
          [14, 1.7],
          [19.6, 0.15],
        ]}
        color={color}
        bands={[[0.8, 3, tailColor]]}
        seams={[8, 14]}
      />
    </>
  );
  return (
    <>
      <Truss y={27} width={2.4} height={1.6} color={color} />
      <Hull
        profile={[
          [1, 2.1],
          [11, 2.1],
          [20, 2.95],
          [27.1, 2.6],
        ]}
        color={color}
        seams={[20, 25]}
      />
      <FinPair path="M3.6 1H5.150V1.500L3.6 3.400Z" color={LIVERY.steel} />
      <g transform="translate(-2.5 0) skewX(3.1)">{booster}</g>
      <g transform="translate(2.5 0) skewX(-3.1)">{booster}</g>
      {booster}
    </>
  );
}
