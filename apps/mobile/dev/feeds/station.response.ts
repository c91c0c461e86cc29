import { secondsInDay } from 'date-fns/constants';
import type { FakeRequest } from './fake-request.types';

const ORBIT_PERIOD_S = 5574;
const SIDEREAL_DAY_S = 86_164;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const INCLINATION = 51.6 / DEGREES_PER_RADIAN;
const MINIMAL_RECORD = { latitude: 12.3, longitude: 45.6, altitude: 420.1 };
/** The station stays sunlit for about 20° past the terminator. */
const MAX_SUNLIT_HOUR_ANGLE = 110 / DEGREES_PER_RADIAN;

/** The shape of wheretheiss.at, on a circular orbit with the station's period and inclination. */
export function createStationResponse({ now, options }: FakeRequest): unknown {
  if (options.station === 'fixed') return MINIMAL_RECORD;
  const timestamp = Math.floor(now.getTime() / 1000);
  const orbitAngle = (2 * Math.PI * timestamp) / ORBIT_PERIOD_S;
  const rightAscension = Math.atan2(Math.cos(INCLINATION) * Math.sin(orbitAngle), Math.cos(orbitAngle));
  const earthRotationDegrees = (360 * (timestamp % SIDEREAL_DAY_S)) / SIDEREAL_DAY_S;
  const longitude = ((rightAscension * DEGREES_PER_RADIAN - earthRotationDegrees + 900) % 360) - 180;
  const sunHourAngle = (longitude + (360 * (timestamp % secondsInDay)) / secondsInDay - 180) / DEGREES_PER_RADIAN;
  return {
    name: 'iss',
    id: 25544,
    latitude: Math.asin(Math.sin(INCLINATION) * Math.sin(orbitAngle)) * DEGREES_PER_RADIAN,
    longitude,
    altitude: 422 + 8 * Math.sin(orbitAngle),
    velocity: 27_580,
    visibility: Math.cos(sunHourAngle) > Math.cos(MAX_SUNLIT_HOUR_ANGLE) ? 'daylight' : 'eclipsed',
    timestamp,
    units: 'kilometers',
  };
}
