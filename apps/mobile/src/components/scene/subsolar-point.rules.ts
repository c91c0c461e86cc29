import { Body, Equator, Observer, SiderealTime } from 'astronomy-engine';
import { wrapDegrees } from '../../features/observer-location/sky-rotation.rules';
import type { SurfacePoint } from './globe-projection.rules';

const DEGREES_PER_HOUR = 15;

/** Where on Earth the Sun is overhead. */
export function getSubsolarPoint(instant: Date): SurfacePoint {
  const { ra, dec } = Equator(Body.Sun, instant, new Observer(0, 0, 0), true, true);
  return { latitude: dec, longitude: wrapDegrees((ra - SiderealTime(instant)) * DEGREES_PER_HOUR) };
}
