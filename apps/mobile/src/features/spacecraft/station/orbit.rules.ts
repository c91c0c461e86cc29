import {
  createGlobeProjection,
  toGlobeVector,
  toSurfacePoint,
  type GlobeView,
  type SurfacePoint,
} from '../../../components/scene/globe-projection.rules';
import { FULL_TURN, wrapDegrees } from '../../../platform/angle.rules';
import { SIDEREAL_DAY_SECONDS } from '../../../platform/astronomy.constants';
import type { Point } from '../../../platform/point.rules';
import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  resizeVector,
  scaleVector,
  type Vector,
} from '../../../platform/vector.rules';
import type { StationFixes } from '../spacecraft.schema';

/** The station's distance from Earth's center, in Earth radii. */
export const ORBIT_RADIUS_RATIO = 1.066;
/** One orbit takes 92.9 minutes. */
const ORBIT_RADIANS_PER_SECOND = FULL_TURN / 5574;
const EARTH_DEGREES_PER_SECOND = 360 / SIDEREAL_DAY_SECONDS;
const MAX_FIX_GAP_SECONDS = 30 * 60;
const MAX_SPEED_ERROR = 0.3;
const TRACK_STEP_SECONDS = 45;

/** A circular orbit: the unit position and direction of travel, in Earth's frame at the time of the latest fix. */
export type StationOrbit = { position: Vector; direction: Vector };

/** `null` unless the two fixes are close in time, and as far apart as the station flies in that time. */
export function getStationOrbit({ latest, previous }: StationFixes): StationOrbit | null {
  if (!previous) return null;
  const gapSeconds = latest.timestamp - previous.timestamp;
  if (gapSeconds <= 0 || gapSeconds > MAX_FIX_GAP_SECONDS) return null;

  const position = toGlobeVector(latest);
  const previousPosition = toGlobeVector({
    latitude: previous.latitude,
    longitude: previous.longitude - EARTH_DEGREES_PER_SECOND * gapSeconds,
  });
  const arc = Math.acos(Math.min(getDotProduct(position, previousPosition), 1));
  if (Math.abs(arc / (ORBIT_RADIANS_PER_SECOND * gapSeconds) - 1) > MAX_SPEED_ERROR) return null;
  return {
    position,
    direction: resizeVector(getCrossProduct(getCrossProduct(previousPosition, position), position), 1),
  };
}

/** The point under the station `offsetSeconds` after the latest fix. */
export function getGroundPoint({ position, direction }: StationOrbit, offsetSeconds: number): SurfacePoint {
  'worklet';
  const arc = ORBIT_RADIANS_PER_SECOND * offsetSeconds;
  const vector = addScaledVector(scaleVector(position, Math.cos(arc)), direction, Math.sin(arc));
  const { latitude, longitude } = toSurfacePoint(vector);
  return { latitude, longitude: wrapDegrees(longitude - EARTH_DEGREES_PER_SECOND * offsetSeconds) };
}

/** Unit vectors from the latest fix on. A negative `durationSeconds` gives the track behind the station. */
export function getGroundTrack(orbit: StationOrbit, durationSeconds: number): Vector[] {
  const stepCount = Math.ceil(Math.abs(durationSeconds) / TRACK_STEP_SECONDS);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    toGlobeVector(getGroundPoint(orbit, (durationSeconds * index) / stepCount)),
  );
}

/** The start and the end of each segment of `track` that Earth does not hide, at the station's height. */
export function projectTrack(track: readonly Vector[], view: GlobeView): Point[] {
  'worklet';
  const points = track.map(createGlobeProjection(view, ORBIT_RADIUS_RATIO));
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    return start.isVisible && end?.isVisible ? [start, end] : [];
  });
}
