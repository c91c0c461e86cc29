import { geoStereographic } from 'd3-geo';
import type { ReactElement } from 'react';
import type { Point } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import { STAR_PATTERNS, type StarPatternName } from './star-patterns';

type ProjectedStar = Point & { radius: number; color: string };

/** Projects a pattern as seen from Earth around the origin, with north up and east to the left. */
export function projectStars(name: StarPatternName, unitsPerDegree: number): ProjectedStar[] {
  const { center, stars } = STAR_PATTERNS[name];
  const projection = geoStereographic()
    .rotate([-center[0], -center[1]])
    .reflectX(true)
    .scale((unitsPerDegree * 360) / Math.PI)
    .translate([0, 0]);
  return stars.map(([rightAscension, declination, magnitude, color = PALETTE.cream]) => {
    const [x, y] = projection([rightAscension, declination]) ?? [0, 0];
    return { x, y, color, radius: 4.8 - magnitude * 0.7 };
  });
}

type ConstellationProps = TransformProps & { name: StarPatternName; unitsPerDegree: number };

export function Constellation({ name, unitsPerDegree, ...transform }: ConstellationProps): ReactElement {
  const stars = projectStars(name, unitsPerDegree);
  const coordinates = stars.map(({ x, y }) => `${x},${y}`);
  return (
    <Group {...transform}>
      {STAR_PATTERNS[name].lines.map((line) => (
        <polyline
          key={line.join()}
          points={line.map((index) => coordinates[index]).join(' ')}
          fill="none"
          stroke={PALETTE.gold}
          strokeWidth={2}
          opacity={0.9}
        />
      ))}
      {stars.map(({ x, y, radius, color }) => (
        <g key={x}>
          <Glow x={x} y={y} radius={radius * 4} color={color} />
          <Sparkle x={x} y={y} radius={radius * 1.8} color={color} />
          <circle cx={x} cy={y} r={radius} fill={color} />
        </g>
      ))}
    </Group>
  );
}
