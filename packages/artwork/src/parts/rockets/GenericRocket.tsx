import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import { FinPair, Nozzles } from './fittings';
import { Hull } from './Hull';
import { Vehicle } from './Vehicle';

/** An imaginary two-stage rocket, 50 m tall. */
export function GenericRocket(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-1.1, 1.1]} diameter={1.9} height={2} />
      <FinPair path="M2.3 2.5 5.6 .8V5L2.3 11Z" color={PALETTE.coral} />
      <Hull
        profile={[
          [1.8, 4.8],
          [36, 4.8],
          [37.5, 5.8],
          [42, 5.8],
        ]}
        tipY={50}
        bands={[
          [1.8, 4, PALETTE.purple],
          [25, 28, PALETTE.purple],
          [28, 28.8, PALETTE.gold],
          [44, 50, PALETTE.coral],
        ]}
        seams={[14, 36]}
      >
        <Sparkle x={0} y={40.5} radius={1.9} color={PALETTE.purple} />
      </Hull>
    </Vehicle>
  );
}
