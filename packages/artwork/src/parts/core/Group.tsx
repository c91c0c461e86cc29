import type { ReactElement, ReactNode } from 'react';

export type TransformProps = {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees clockwise. */
  rotation?: number;
  isMirrored?: boolean;
  opacity?: number;
};

type GroupProps = TransformProps & { children: ReactNode };

/** Positions children that are drawn around their own origin. */
export function Group({
  x = 0,
  y = 0,
  scale = 1,
  rotation = 0,
  isMirrored,
  opacity,
  children,
}: GroupProps): ReactElement {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <g transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`} opacity={opacity}>
      {children}
    </g>
  );
}
