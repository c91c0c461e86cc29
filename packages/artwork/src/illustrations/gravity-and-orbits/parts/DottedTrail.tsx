import type { ReactElement } from 'react';
import { PALETTE } from '../../../parts/core/palette';

export function DottedTrail({ path, color = PALETTE.white }: { path: string; color?: string }): ReactElement {
  return <path d={path} fill="none" stroke={color} strokeWidth={4} strokeDasharray="0.1 9" />;
}
