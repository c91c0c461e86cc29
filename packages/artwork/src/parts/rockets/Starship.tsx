import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { StarshipUpperStage } from './StarshipUpperStage';
import { SuperHeavy } from './SuperHeavy';

export function Starship(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <SuperHeavy />
      <StarshipUpperStage y={-72.3} />
    </Group>
  );
}
