import { createSkyProjection } from '../../components/scene/sky-projection.rules';
import type { SkyView } from '../../components/scene/sky-projection.types';
import type { Point } from '../../platform/point.rules';
import { getStar } from './catalog.rules';
import type { Constellation, StarLine } from './constellations.types';

/** A star of a constellation's pattern, drawn as a dot of `radius` points. */
export type PatternStar = Point & { starIndex: number; radius: number };

export function projectPatternStars({ starIndexes }: Constellation, view: SkyView): PatternStar[] {
  const project = createSkyProjection(view);
  return starIndexes.map((starIndex) => {
    const { direction, magnitude } = getStar(starIndex);
    return { ...project(direction), starIndex, radius: 6.5 - 0.7 * magnitude };
  });
}

/** SVG path data. */
export function createLinesPath(lines: StarLine[], view: SkyView): string {
  const project = createSkyProjection(view);
  function formatStar(starIndex: number): string {
    const { x, y } = project(getStar(starIndex).direction);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }
  return lines.map(([start, end]) => `M${formatStar(start)}L${formatStar(end)}`).join('');
}
