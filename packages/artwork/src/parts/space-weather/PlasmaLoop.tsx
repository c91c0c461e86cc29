import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';

export function PlasmaLoop({ path, ...transform }: TransformProps & { path: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d={path} fill="none" stroke="#FF4F5E40" strokeWidth={24} />
      <path d={path} fill="none" stroke="#FF6A3D" strokeWidth={12} />
      <path d={path} fill="none" stroke="#FFD873" strokeWidth={4} />
    </Group>
  );
}
