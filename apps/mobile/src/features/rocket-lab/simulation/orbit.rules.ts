import { EARTH_GRAVITATIONAL_PARAMETER, EARTH_RADIUS, GROUND_ANGULAR_SPEED, PAD_SPEED } from './simulation.constants';
import type { FlightState, Motion, Orbit } from './simulation.types';

export function getOrbit({ altitude, verticalSpeed, horizontalSpeed }: Motion): Orbit {
  const radius = EARTH_RADIUS + altitude;
  const energy = (verticalSpeed ** 2 + horizontalSpeed ** 2) / 2 - EARTH_GRAVITATIONAL_PARAMETER / radius;
  const semiLatusRectum = (radius * horizontalSpeed) ** 2 / EARTH_GRAVITATIONAL_PARAMETER;
  const eccentricity = Math.sqrt(Math.max(0, 1 + (2 * energy * semiLatusRectum) / EARTH_GRAVITATIONAL_PARAMETER));
  return {
    energy,
    perigee: semiLatusRectum / (1 + eccentricity) - EARTH_RADIUS,
    apogee: energy < 0 ? semiLatusRectum / (1 - eccentricity) - EARTH_RADIUS : Infinity,
  };
}

export function getOrbitEnergy(perigee: number, apogee: number): number {
  return -EARTH_GRAVITATIONAL_PARAMETER / (2 * EARTH_RADIUS + perigee + apogee);
}

/** The vis-viva equation. The result is 0 at an `altitude` that `energy` cannot reach. */
export function getSpeedForEnergy(energy: number, altitude: number): number {
  return Math.sqrt(Math.max(0, 2 * (energy + EARTH_GRAVITATIONAL_PARAMETER / (EARTH_RADIUS + altitude))));
}

export function getCircularSpeed(altitude: number): number {
  return Math.sqrt(EARTH_GRAVITATIONAL_PARAMETER / (EARTH_RADIUS + altitude));
}

/** Inverse-square gravity less the centrifugal term of polar coordinates: 0 in a circular orbit. */
export function getEffectiveGravity({ altitude, horizontalSpeed }: Motion): number {
  const radius = EARTH_RADIUS + altitude;
  return (EARTH_GRAVITATIONAL_PARAMETER / radius - horizontalSpeed * horizontalSpeed) / radius;
}

/** The speed without the angular momentum that Earth's rotation supplied, so that it is 0 on the pad. */
export function getGainedSpeed({ altitude, verticalSpeed, horizontalSpeed }: Motion): number {
  return Math.hypot(verticalSpeed, horizontalSpeed - (PAD_SPEED * EARTH_RADIUS) / (EARTH_RADIUS + altitude));
}

/** The angle at Earth's center from the pad, which turns with Earth, to the vehicle. */
export function getDownrangeAngle({ motion, time }: FlightState): number {
  return motion.angle - GROUND_ANGULAR_SPEED * time;
}
