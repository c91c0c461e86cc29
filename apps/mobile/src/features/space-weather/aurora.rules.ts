import { toGlobeVector, type SurfacePoint } from '../../components/scene/globe-projection.rules';
import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import { clampValue } from '../../platform/interpolation.rules';
import { getDotProduct } from '../../platform/vector.rules';
import { NORTH_OVAL_STRETCH, OVAL_CENTERS, WHOLE_KPS } from './space-weather.constants';
import type { AuroraChance, Hemisphere } from './space-weather.types';

/** Degrees by which an observer may be on the equator's side of the oval's edge. */
const MAX_EDGE_DISTANCES = { good: -1, possible: 2, low: 8 };
/** Nearer to the geomagnetic pole than this, an observer is inside the ring of the oval. */
const POLAR_CAP_LATITUDE = 78;
const VIEW_LATITUDE = 70;

export function getHemisphere({ latitude }: SurfacePoint): Hemisphere {
  return latitude < 0 ? 'south' : 'north';
}

/** The corrected geomagnetic latitude, positive in both hemispheres. The aurora shader has the same formula. */
export function getGeomagneticLatitude(point: SurfacePoint): number {
  const hemisphere = getHemisphere(point);
  const cosine = getDotProduct(toGlobeVector(point), toGlobeVector(OVAL_CENTERS[hemisphere]));
  const centerDistance = Math.acos(clampValue(cosine, -1, 1)) / RADIANS_PER_DEGREE;
  const stretchAngle = 2 * (point.longitude - NORTH_OVAL_STRETCH.longitude) * RADIANS_PER_DEGREE;
  const stretch = hemisphere === 'north' ? NORTH_OVAL_STRETCH.fraction * Math.cos(stretchAngle) : 0;
  return 90 - centerDistance * (1 - stretch);
}

/** The geomagnetic latitude of the oval's equatorward edge at midnight, by NOAA's rule of thumb. */
export function getOvalEdgeLatitude(kp: number): number {
  'worklet';
  return 66 - 2 * kp;
}

/** The app's own estimate for a clear sky, not a probability. */
export function getAuroraChance(kp: number | null, observer: SurfacePoint, hasDarkNight: boolean): AuroraChance {
  if (!hasDarkNight) return 'too-bright';
  if (kp === null) return 'unknown';
  const latitude = getGeomagneticLatitude(observer);
  const edgeDistance = getOvalEdgeLatitude(kp) - latitude;
  if (edgeDistance <= MAX_EDGE_DISTANCES.good && latitude < POLAR_CAP_LATITUDE) return 'good';
  if (edgeDistance <= MAX_EDGE_DISTANCES.possible) return 'possible';
  return edgeDistance <= MAX_EDGE_DISTANCES.low ? 'low' : 'none';
}

/** The lowest whole Kp at which an aurora is possible, or `null` when even Kp 9 is too low. */
export function findRequiredKp(observer: SurfacePoint): number | null {
  return WHOLE_KPS.find((kp) => ['good', 'possible'].includes(getAuroraChance(kp, observer, true))) ?? null;
}

/** The center of a view that holds the whole oval and the observer's meridian. */
export function getOvalViewpoint(hemisphere: Hemisphere, { longitude }: SurfacePoint): SurfacePoint {
  return { latitude: hemisphere === 'north' ? VIEW_LATITUDE : -VIEW_LATITUDE, longitude };
}
