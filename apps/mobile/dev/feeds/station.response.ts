import type { FakeRequest } from './fake-request.types';

const ORBIT_PERIOD_S = 5574;
const SIDEREAL_DAY_S = 86_164;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const INCLINATION = 51.6 / DEGREES_PER_RADIAN;

/** The shape of wheretheiss.at, on a circular orbit with the station's period and inclination. */
export function createStationResponse({ now }: FakeRequest): unknown {
  const timestamp = Math.floor(now.getTime() / 1000);
  const orbitAngle = (2 * Math.PI * timestamp) / ORBIT_PERIOD_S;
  const rightAscension = Math.atan2(Math.cos(INCLINATION) * Math.sin(orbitAngle), Math.cos(orbitAngle));
  const earthRotationDegrees = (360 * (timestamp % SIDEREAL_DAY_S)) / SIDEREAL_DAY_S;
  return {
    name: 'iss',
    id: 25544,
    latitude: Math.asin(Math.sin(INCLINATION) * Math.sin(orbitAngle)) * DEGREES_PER_RADIAN,
    longitude: ((rightAscension * DEGREES_PER_RADIAN - earthRotationDegrees + 900) % 360) - 180,
    altitude: 422 + 8 * Math.sin(orbitAngle),
    velocity: 27_580,
    visibility: 'daylight',
    timestamp,
    units: 'kilometers',
  };
}
