import { useId, type ReactElement, type ReactNode } from 'react';
import { PALETTE } from '../../../parts/core/palette';
import { CenteredFrame } from './CenteredFrame';

/** Puts translucent layers on an opaque ellipse with a soft edge. A detailed alpha channel doubles a WebP's size. */
export function GlowFrame({ axisRatio = 1, children }: { axisRatio?: number; children: ReactNode }): ReactElement {
  const gradientId = useId();
  const maskId = useId();
  return (
    <CenteredFrame density={2}>
      <radialGradient id={gradientId}>
        <stop offset={0.86} stopColor={PALETTE.white} />
        <stop offset={1} stopColor={PALETTE.white} stopOpacity={0} />
      </radialGradient>
      <mask id={maskId}>
        <ellipse rx={100} ry={100 * axisRatio} fill={`url(#${gradientId})`} />
      </mask>
      <g mask={`url(#${maskId})`}>
        <circle r={100} fill={PALETTE.navy} />
        {children}
      </g>
    </CenteredFrame>
  );
}
