import type { ReactElement } from 'react';
import { getBlobPath, scatterPoints } from '../bodies/shapes';
import { createRandom, getPolarPoint } from '../core/geometry';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import type { BodyProps } from '../core/Sphere';
import { StarCluster } from './StarCluster';

type NebulaProps = BodyProps & {
  seed?: number;
  /** From the outermost gas to the core. */
  colors?: string[];
};

export function Nebula({
  x,
  y,
  radius,
  tilt,
  seed = 1,
  colors = ['#7A45E6', '#F55FB8', '#FFB18A'],
}: NebulaProps): ReactElement {
  const random = createRandom(seed);
  const layerColors = colors.flatMap((color) => [color, color, color]);
  return (
    <Group x={x} y={y} scale={radius / 100} rotation={tilt}>
      {layerColors.map((color, index) => {
        const layerRadius = 82 - (index * 64) / layerColors.length;
        const center = getPolarPoint(Math.min(12, index * 4), random() * 360);
        return (
          <g key={index}>
            <Glow {...center} radius={layerRadius * 1.25} color={color} opacity={0.35} />
            <path
              d={getBlobPath({
                ...center,
                seed: seed * 20 + index,
                radius: layerRadius,
                roughness: 0.56,
                pointCount: 19,
              })}
              fill={color}
              fillOpacity={0.34}
            />
          </g>
        );
      })}
      <Glow radius={36} color={PALETTE.white} />
      <StarCluster radius={98} seed={seed} starCount={70} maxStarRadius={1.3} />
      {scatterPoints(seed, 7, 62).map((star, index) => (
        <Sparkle key={index} x={star.x} y={star.y} radius={3.5 + star.weight * 6} />
      ))}
    </Group>
  );
}
