import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { FalconBooster } from './FalconBooster';
import { FalconUpperStage } from './FalconUpperStage';

export function Falcon9(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <FalconUpperStage y={-44} />
      <FalconBooster />
    </Group>
  );
}
