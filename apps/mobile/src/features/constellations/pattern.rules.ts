import { getStar } from './catalog.rules';
import type { Constellation, Point, SkyView, StarLine } from './constellations.types';
import { projectDirection } from './projection.rules';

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
