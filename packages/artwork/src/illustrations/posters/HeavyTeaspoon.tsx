import type { ReactElement } from 'react';
import { WhiteDwarf } from '../life-of-a-star/WhiteDwarf';

export function HeavyTeaspoon(): ReactElement {
  return <WhiteDwarf hasLeaderLines={false} />;
}
