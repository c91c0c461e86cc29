import { MEAN_LUNAR_DISTANCE_KM } from '../../../platform/astronomy.constants';

export const EARTH_RADIUS = 6_371_000;
/** GM, in m³/s². */
export const EARTH_GRAVITATIONAL_PARAMETER = 3.986004e14;
export const STANDARD_GRAVITY = 9.80665;

/** The eastward speed of the ground at Kennedy Space Center, 28.6° north. */
export const PAD_SPEED = 408;
/** The rate at which the ground and the air turn in the plane of the flight. */
export const GROUND_ANGULAR_SPEED = PAD_SPEED / EARTH_RADIUS;

export const KARMAN_LINE_ALTITUDE = 100_000;
export const PARKING_ALTITUDE = 200_000;
export const MOON_DISTANCE = MEAN_LUNAR_DISTANCE_KM * 1000;
