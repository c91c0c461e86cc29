import { Body, Equator, Observer, SiderealTime } from 'astronomy-engine';
import { wrapDegrees } from '../../platform/angle.rules';
import { DEGREES_PER_HOUR } from '../../platform/astronomy.constants';
import type { SurfacePoint } from './globe-projection.rules';

/** Where on Earth the Sun is overhead. */
export function getSubsolarPoint(instant: Date): SurfacePoint {
  const { ra, dec } = Equator(Body.Sun, instant, new Observer(0, 0, 0), true, true);
  return { latitude: dec, longitude: wrapDegrees((ra - SiderealTime(instant)) * DEGREES_PER_HOUR) };
}
