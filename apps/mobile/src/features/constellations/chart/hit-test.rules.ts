import { findNearest, MARKER_TAP_RADIUS } from '../../../components/scene/hit-test.rules';
import { projectDirection } from '../../../components/scene/sky-projection.rules';
import type { Point } from '../../../platform/point.rules';
import { getConstellation } from '../catalog.rules';
import type { ChartLayout } from './chart-layout.rules';

/** A fraction of `SkyView.scale`: about 10° of sky. */
const PATTERN_TAP_FRACTION = 0.09;

/** The id of the body at `point`, or else of the constellation whose star or name is nearest. */
export function findTappedTargetId({ sky, bodies, patterns }: ChartLayout, point: Point): string | undefined {
  const tappedBody = findNearest(bodies, point, MARKER_TAP_RADIUS);
  if (tappedBody) return tappedBody.body.id;

  const candidates = patterns.flatMap(({ id, linePoints }) =>
    [...linePoints, projectDirection(getConstellation(id).labelDirection, sky.view)].map(({ x, y }) => ({ id, x, y })),
  );
  return findNearest(candidates, point, sky.view.scale * PATTERN_TAP_FRACTION)?.id;
}
