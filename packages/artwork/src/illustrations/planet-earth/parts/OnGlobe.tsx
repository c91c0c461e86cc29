import type { ReactElement, ReactNode } from 'react';
import { Group } from '../../../parts/core/Group';

type OnGlobeProps = {
  radius: number;
  /** Degrees clockwise from the top. */
  angle: number;
  children: ReactNode;
};

/** Stands `children` on the edge of a globe that is centered on the origin. */
export function OnGlobe({ radius, angle, children }: OnGlobeProps): ReactElement {
  return (
    <Group rotation={angle}>
      <Group y={-radius}>{children}</Group>
    </Group>
  );
}
