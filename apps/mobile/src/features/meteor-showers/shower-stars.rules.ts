import type { Direction } from '../../components/scene/sky-projection.types';
import { getConstellation, getStar, STARS } from '../constellations/catalog.rules';

export type StarLayer = { directions: Direction[]; diameter: number; opacity: number };

function getStarDirections(brightestMagnitude: number, faintestMagnitude: number): Direction[] {
  return STARS.filter(({ magnitude }) => magnitude > brightestMagnitude && magnitude <= faintestMagnitude).map(
    ({ direction }) => direction,
  );
}

export const STAR_LAYERS: StarLayer[] = [
  { directions: getStarDirections(-Infinity, 1.5), diameter: 4.6, opacity: 1 },
  { directions: getStarDirections(1.5, 2.6), diameter: 3.2, opacity: 0.95 },
  { directions: getStarDirections(2.6, 3.6), diameter: 2.2, opacity: 0.8 },
  { directions: getStarDirections(3.6, 4.4), diameter: 1.5, opacity: 0.6 },
];

/** Both ends of each line, in order. */
export function getConstellationSegments(constellationId: string): Direction[] {
  return getConstellation(constellationId)
    .lines.flat()
    .map((starIndex) => getStar(starIndex).direction);
}
