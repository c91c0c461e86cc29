import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import type { BodyProps } from '../core/Sphere';
import { StarCluster } from './StarCluster';

type EllipticalGalaxyProps = BodyProps & { color?: string; axisRatio?: number };

export function EllipticalGalaxy({
  x,
  y,
  radius,
  tilt,
  color = '#FFCF8F',
  axisRatio = 0.66,
}: EllipticalGalaxyProps): ReactElement {
  return (
    <Group x={x} y={y} scale={radius / 100} rotation={tilt}>
      <g transform={`scale(1 ${axisRatio})`}>
        <Glow radius={108} color={color} opacity={1} />
        {[88, 66, 46, 28].map((shellRadius) => (
          <circle key={shellRadius} r={shellRadius} fill={color} fillOpacity={10 / shellRadius} />
        ))}
        <StarCluster radius={100} starCount={200} maxStarRadius={1.2} colors={[PALETTE.cream, color]} />
        <Glow radius={38} color={PALETTE.white} opacity={1} />
      </g>
    </Group>
  );
}
