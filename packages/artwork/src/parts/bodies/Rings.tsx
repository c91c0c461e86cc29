import type { ReactElement, ReactNode } from 'react';
import { Group } from '../core/Group';
import type { BodyProps } from '../core/Sphere';

/** Radii are relative to a planet of radius 100. */
export type Ring = { innerRadius: number; outerRadius: number; color: string };

export type RingedBodyProps = BodyProps & {
  /** Minor axis of the rings over their major axis: 0.03 is edge-on, 0.6 is wide open. */
  ringOpening?: number;
  hasRings?: boolean;
};

function getHalfRingPath({ innerRadius: inner, outerRadius: outer }: Ring): string {
  return `M${-outer} 0A${outer} ${outer} 0 0 0 ${outer} 0V-1H${inner}V0A${inner} ${inner} 0 0 1 ${-inner} 0V-1H${-outer}Z`;
}

type RingsProps = RingedBodyProps & { rings: Ring[]; children: ReactNode };

/** Draws the far half of the rings, then the planet in `children`, then the near half. */
export function Rings({
  x,
  y,
  radius,
  tilt,
  ringOpening = 0.3,
  hasRings = true,
  rings,
  children,
}: RingsProps): ReactElement {
  const renderHalf = (scaleY: number): ReactElement => (
    <Group x={x} y={y} scale={radius / 100} rotation={tilt}>
      {rings.map((ring) => (
        <path key={ring.innerRadius} d={getHalfRingPath(ring)} transform={`scale(1 ${scaleY})`} fill={ring.color} />
      ))}
    </Group>
  );
  return (
    <g>
      {hasRings && renderHalf(-ringOpening)}
      {children}
      {hasRings && renderHalf(ringOpening)}
    </g>
  );
}
