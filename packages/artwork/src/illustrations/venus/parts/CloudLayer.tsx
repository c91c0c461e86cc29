import type { ReactElement } from 'react';
import { createRandom, createRange } from '../../../parts/core/geometry';

type CloudLayerProps = { y: number; color: string; isOverhead?: boolean };

/** A billowing edge at `y`, filled to the bottom of a scene, or to its top when `isOverhead`. */
export function CloudLayer({ y, color, isOverhead }: CloudLayerProps): ReactElement {
  const random = createRandom(y);
  return (
    <g fill={color}>
      <path d={`M0 ${y}H400V${isOverhead ? 0 : 440}H0Z`} />
      {createRange(8).map((index) => (
        <ellipse key={index} cx={index * 56 + random() * 16} cy={y} rx={38 + random() * 14} ry={14 + random() * 18} />
      ))}
    </g>
  );
}
