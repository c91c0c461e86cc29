import type { ReactElement } from 'react';
import { GenericRocket } from '../../parts/rockets/GenericRocket';
import { RocketFrame } from './parts/RocketFrame';

export function Generic(): ReactElement {
  return (
    <RocketFrame heightMeters={50}>
      <GenericRocket />
    </RocketFrame>
  );
}
