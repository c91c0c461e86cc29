import { FULL_TURN } from '../../../platform/angle.rules';

type CircularOrbit = { altitudeKilometers: number; kilometersPerSecond: number; periodSeconds: number };

/** km³/s². */
const EARTH_GRAVITATIONAL_PARAMETER = 398_600.4;
const EARTH_RADIUS_KILOMETERS = 6378;
const LOWEST_RADIUS_KILOMETERS = EARTH_RADIUS_KILOMETERS + 280;
const GEOSTATIONARY_RADIUS_KILOMETERS = 42_164;

export const GEOSTATIONARY_LEVEL = 10;
export const HIGHEST_LEVEL = 12;

/** Each level multiplies the orbit's radius by the same factor, from a low orbit at level 0. */
export function getCircularOrbit(level: number): CircularOrbit {
  'worklet';
  const growth = (GEOSTATIONARY_RADIUS_KILOMETERS / LOWEST_RADIUS_KILOMETERS) ** (level / GEOSTATIONARY_LEVEL);
  const radiusKilometers = LOWEST_RADIUS_KILOMETERS * growth;
  const kilometersPerSecond = Math.sqrt(EARTH_GRAVITATIONAL_PARAMETER / radiusKilometers);
  return {
    altitudeKilometers: radiusKilometers - EARTH_RADIUS_KILOMETERS,
    kilometersPerSecond,
    periodSeconds: (FULL_TURN * radiusKilometers) / kilometersPerSecond,
  };
}
