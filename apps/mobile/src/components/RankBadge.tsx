import type { ReactElement } from 'react';
import { Illustration } from './Illustration';

type RankBadgeProps = { rankIndex: number; size: number; onDisplay?: () => void };

export function RankBadge({ rankIndex, ...props }: RankBadgeProps): ReactElement {
  return <Illustration asset={`ranks/rank-${rankIndex}`} {...props} />;
}
