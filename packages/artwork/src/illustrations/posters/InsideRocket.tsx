import type { ReactElement } from 'react';
import { RocketCutaway } from '../how-rockets-work/RocketCutaway';

export function InsideRocket(): ReactElement {
  return <RocketCutaway hasLeaderLines={false} />;
}
