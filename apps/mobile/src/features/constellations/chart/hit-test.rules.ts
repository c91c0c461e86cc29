import { findNearest, MARKER_TAP_RADIUS } from '../../../components/scene/hit-test.rules';
import { createSkyProjection } from '../../../components/scene/sky-projection.rules';
import type { Point } from '../../../platform/point.rules';
import { CONSTELLATIONS, getStar } from '../catalog.rules';
import type { ChartLayout } from './chart-layout.rules';

/** A fraction of `SkyView.scale`: about 10° of sky. */
const PATTERN_TAP_FRACTION = 0.09;

/** The id of the body at `point`, or else of the constellation whose star or name is nearest. */
export function findTappedTargetId({ sky, bodies }: ChartLayout, point: Point): string | undefined {
  const tappedBody = findNearest(bodies, point, MARKER_TAP_RADIUS);
  if (tappedBody) return tappedBody.body.id;

  const project = createSkyProjection(sky.view);
  const candidates = CONSTELLATIONS.flatMap(({ id, labelDirection, starIndexes }) => {
    const directions = [labelDirection, ...starIndexes.map((starIndex) => getStar(starIndex).direction)];
    return directions.map((direction) => ({ id, ...project(direction) }));
  });
  return findNearest(candidates, point, sky.view.scale * PATTERN_TAP_FRACTION)?.id;
}
