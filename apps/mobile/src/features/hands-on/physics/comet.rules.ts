import { getDirection, getDistance, type Point } from '../../../platform/point.rules';
import { getOrbitPoint, type Ellipse } from '../geometry.rules';

type CometLeg = 'far' | 'inbound' | 'near' | 'outbound';

type Comet = {
  position: Point;
  /** Radians clockwise from the right. */
  tailDirection: number;
  /** A share of the length at perihelion. */
  tailLength: number;
};

/** The Sun is at the left focus of an orbit whose major axis is horizontal. */
export function getSunPosition(orbit: Ellipse): Point {
  'worklet';
  return { x: orbit.x - Math.sqrt(orbit.radiusX ** 2 - orbit.radiusY ** 2), y: orbit.y };
}

/** `tripFraction` is 0 and 1 at aphelion, and 0.5 at perihelion. */
export function getComet(orbit: Ellipse, tripFraction: number): Comet {
  'worklet';
  const sun = getSunPosition(orbit);
  const position = getOrbitPoint(orbit, tripFraction + 0.5);
  const perihelionDistance = getDistance(sun, getOrbitPoint(orbit, 0));
  return {
    position,
    tailDirection: getDirection(sun, position),
    tailLength: perihelionDistance / getDistance(sun, position),
  };
}

export function getCometLeg(tripFraction: number): CometLeg {
  'worklet';
  const sincePerihelion = tripFraction - 0.5;
  if (Math.abs(sincePerihelion) < 0.1) return 'near';
  if (Math.abs(sincePerihelion) > 0.36) return 'far';
  return sincePerihelion < 0 ? 'inbound' : 'outbound';
}
