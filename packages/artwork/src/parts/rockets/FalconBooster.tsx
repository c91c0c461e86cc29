import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { FinPair, Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

type FalconBoosterProps = TransformProps & {
  /** `descent` opens the grid fins and adds soot; `landing` also opens the legs. */
  phase?: 'ascent' | 'descent' | 'landing';
  hasNoseCone?: boolean;
};

function OpenLegs(): ReactElement {
  return (
    <>
      <path d="M-1.7 7-8.6-2M1.7 7 8.6-2" stroke={LIVERY.gray} strokeWidth={0.45} />
      <FinPair path="M1.6 1 8.6-2.600H10V-2H9L1.6 3.200Z" color={LIVERY.carbon} />
      <path d="M-1 3-.4-2.400H-.8V-3H.8V-2.400H.4L1 3Z" fill={LIVERY.carbon} />
    </>
  );
}

/** The first stage of a Falcon, 47.5 m tall. Open legs reach 2.6 m below the origin. */
export function FalconBooster({ phase = 'ascent', hasNoseCone, ...transform }: FalconBoosterProps): ReactElement {
  const isReturning = phase !== 'ascent';
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-1.25, 1.25, 0]} diameter={1.1} height={1.2} />
      <FinPair
        path={isReturning ? 'M1.8 41.400H4V42.200H1.800Z' : 'M1.8 40H2.300V42.200H1.800Z'}
        color={LIVERY.nozzle}
      />
      <Hull
        profile={[
          [1.1, 3.7],
          [hasNoseCone ? 42.5 : 47.5, 3.7],
        ]}
        tipY={hasNoseCone ? 47.5 : undefined}
        bands={[
          [1, 3, LIVERY.carbon],
          [41, 47.5, hasNoseCone ? LIVERY.white : LIVERY.carbon],
        ]}
        seams={[17, 41]}
      >
        <FlagDecal flag="usa" y={36} width={2} />
        <path d="M0 14V27" stroke={LIVERY.blue} strokeWidth={1} strokeDasharray="0.9 1.5" />
        {isReturning && (
          <Gradient colors={['#4A3D6B70', '#4A3D6B10', '#4A3D6B30', '#4A3D6BA0', '#4A3D6B50']}>
            <rect x={-2} y={3} width={4} height={38} />
          </Gradient>
        )}
        {phase !== 'landing' && <path d="M-.9 2.8-.2 10.500H.2L.9 2.800Z" fill={LIVERY.carbon} />}
      </Hull>
      {phase === 'landing' ? (
        <OpenLegs />
      ) : (
        <FinPair path="M1.4 1.800H2.350L2.05 10.500H1.750Z" color={LIVERY.carbon} />
      )}
    </Vehicle>
  );
}
