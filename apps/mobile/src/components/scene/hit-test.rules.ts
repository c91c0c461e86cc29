import { getDistance, type Point } from '../../platform/point.rules';

/** In points. */
export const MARKER_TAP_RADIUS = 28;

export function getNearestIndex(candidates: readonly Point[], point: Point): number {
  'worklet';
  const distances = candidates.map((candidate) => getDistance(candidate, point));
  return distances.indexOf(Math.min(...distances));
}

/** The candidate nearest to `point`, if one is within `maximumDistance`. */
export function findNearest<Candidate extends Point>(
  candidates: Candidate[],
  point: Point,
  maximumDistance: number,
): Candidate | undefined {
  'worklet';
  return candidates
    .filter((candidate) => getDistance(candidate, point) <= maximumDistance)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point))[0];
}

/** The index of the visible marker nearest to `tap`, or −1 when none is within `MARKER_TAP_RADIUS`. */
export function findTappedMarkerIndex(markers: readonly (Point & { isVisible: boolean })[], tap: Point): number {
  'worklet';
  const visibleMarkers = markers.filter(({ isVisible }) => isVisible);
  const marker = findNearest(visibleMarkers, tap, MARKER_TAP_RADIUS);
  return marker ? markers.indexOf(marker) : -1;
}
