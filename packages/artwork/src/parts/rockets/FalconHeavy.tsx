import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Falcon9 } from './Falcon9';
import { FalconBooster } from './FalconBooster';
import { LIVERY } from './livery';

export function FalconHeavy(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-4-3H4M-4-41H4" stroke={LIVERY.nozzle} strokeWidth={0.6} />
      <FalconBooster x={-4.25} hasNoseCone />
      <FalconBooster x={4.25} hasNoseCone />
      <Falcon9 />
    </Group>
  );
}
