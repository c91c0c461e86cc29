import type { ReactElement } from 'react';
import type { TransformProps } from '../core/Group';
import { Nozzles } from './fittings';
import { FlagDecal } from './FlagDecal';
import { Hull } from './Hull';
import { LIVERY } from './livery';
import { Vehicle } from './Vehicle';

export function FireflyAlpha(transform: TransformProps): ReactElement {
  return (
    <Vehicle {...transform}>
      <Nozzles offsets={[-0.45, 0.45]} diameter={0.75} height={1} />
      <Hull
        profile={[
          [0.9, 1.8],
          [26, 1.8],
          [26.7, 2.2],
          [28.8, 2.2],
        ]}
        tipY={31.7}
        bands={[
          [0.9, 2.4, LIVERY.carbon],
          [18.5, 21.5, LIVERY.carbon],
          [25.2, 26, LIVERY.carbon],
        ]}
        seams={[9]}
      >
        <path d="M0 13 .3 14.6 .8 14.2 .6 15.5 0 16-.6 15.5-.8 14.2-.3 14.600Z" fill="#7CCB2E" />
        <FlagDecal flag="usa" y={28} width={1.2} />
      </Hull>
    </Vehicle>
  );
}
