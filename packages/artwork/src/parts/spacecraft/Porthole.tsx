import type { ReactElement, ReactNode } from 'react';
import { Group } from '../core/Group';
import { Clip, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

type PortholeProps = {
  x: number;
  y: number;
  radius: number;
  rimColor?: string;
  colors?: string[];
  children: ReactNode;
};

/** A round window or inset. `children` are drawn on a disc of radius 100 around the origin. */
export function Porthole({
  x,
  y,
  radius,
  rimColor = PALETTE.lightMetal,
  colors = [PALETTE.night, PALETTE.shadow],
  children,
}: PortholeProps): ReactElement {
  return (
    <Group x={x} y={y} scale={radius / 100}>
      <circle cx={4} cy={6} r={110} fill={PALETTE.shadow} opacity={0.3} />
      <circle r={109} fill={rimColor} />
      <Clip shape={<circle r={100} />}>
        <Gradient colors={colors}>
          <circle r={100} />
        </Gradient>
        {children}
      </Clip>
    </Group>
  );
}
