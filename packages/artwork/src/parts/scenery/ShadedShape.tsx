import type { ReactElement, ReactNode } from 'react';
import { Clip } from '../core/paint';
import { darkenColor } from './colors';

type ShadedShapeProps = {
  path: string;
  color: string;
  /** Width of the shadow along the lower right edge. */
  depth?: number;
  /** Details, clipped to `path`. */
  children?: ReactNode;
};

export function ShadedShape({ path, color, depth = 4, children }: ShadedShapeProps): ReactElement {
  return (
    <Clip shape={<path d={path} />}>
      <path d={path} fill={darkenColor(color)} />
      <path d={path} fill={color} transform={`translate(${-depth} ${-depth * 0.7})`} />
      {children}
    </Clip>
  );
}
