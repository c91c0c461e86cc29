import { projectDirection } from '../../components/scene/sky-projection.rules';
import type { SkyView } from '../../components/scene/sky-projection.types';
import type { Point } from '../../platform/point.rules';
import { getStar } from './catalog.rules';
import type { Constellation, StarLine } from './constellations.types';

/** A star of a constellation's pattern, drawn as a dot of `radius` points. */
export type PatternStar = Point & { starIndex: number; radius: number };

export function projectPatternStars({ starIndexes }: Constellation, view: SkyView): PatternStar[] {
  return starIndexes.map((starIndex) => {
    const { direction, magnitude } = getStar(starIndex);
    return { ...projectDirection(direction, view), starIndex, radius: 6.5 - 0.7 * magnitude };
  });
}

/** SVG path data. */
export function createLinesPath(lines: StarLine[], view: SkyView): string {
  function formatStar(starIndex: number): string {
    const { x, y } = projectDirection(getStar(starIndex).direction, view);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }
  return lines.map(([start, end]) => `M${formatStar(start)}L${formatStar(end)}`).join('');
}
