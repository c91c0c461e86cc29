import { FULL_TURN } from '../../../platform/angle.rules';
import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  getLength,
  resizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../../../platform/vector.rules';

/** The Sun's gravitational parameter, in au³/day². */
export const SOLAR_GM = 2.959122083e-4;
const ANOMALY_TOLERANCE = 1e-10;
const MAX_ITERATION_COUNT = 30;

/** A Kepler ellipse around the Sun. */
export type Orbit = {
  semiMajorAxisAu: number;
  eccentricity: number;
  /** The unit vector from the Sun to the perihelion. */
  majorAxis: Vector;
  /** The unit vector of the velocity at perihelion. */
  minorAxis: Vector;
  perihelionDay: number;
  radiansPerDay: number;
};

/** Kepler's third law, in radians per day. */
export function getMeanMotion(semiMajorAxisAu: number): number {
  return Math.sqrt(SOLAR_GM / semiMajorAxisAu ** 3);
}

/** The ellipse through `position` (au) with `velocity` (au/day) on `day`. */
export function createOsculatingOrbit(position: Vector, velocity: Vector, day: number): Orbit {
  const distance = getLength(position);
  const angularMomentum = getCrossProduct(position, velocity);
  const eccentricityVector = subtractVectors(
    scaleVector(getCrossProduct(velocity, angularMomentum), 1 / SOLAR_GM),
    resizeVector(position, 1),
  );
  const eccentricity = getLength(eccentricityVector);
  const semiMajorAxisAu = 1 / (2 / distance - getLength(velocity) ** 2 / SOLAR_GM);
  const radiansPerDay = getMeanMotion(semiMajorAxisAu);
  const eccentricAnomaly = Math.atan2(
    getDotProduct(position, velocity) / Math.sqrt(SOLAR_GM * semiMajorAxisAu),
    1 - distance / semiMajorAxisAu,
  );
  const meanAnomaly = eccentricAnomaly - eccentricity * Math.sin(eccentricAnomaly);
  return {
    semiMajorAxisAu,
    eccentricity,
    majorAxis: resizeVector(eccentricityVector, 1),
    minorAxis: resizeVector(getCrossProduct(angularMomentum, eccentricityVector), 1),
    perihelionDay: day - meanAnomaly / radiansPerDay,
    radiansPerDay,
  };
}

/** Returns the eccentric anomaly. Newton's method converges from π for any `meanAnomaly` in [0, 2π). */
function solveKeplerEquation(meanAnomaly: number, eccentricity: number): number {
  'worklet';
  let anomaly = Math.PI;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const step = (anomaly - eccentricity * Math.sin(anomaly) - meanAnomaly) / (1 - eccentricity * Math.cos(anomaly));
    anomaly -= step;
    if (Math.abs(step) < ANOMALY_TOLERANCE) break;
  }
  return anomaly;
}

function wrapRadians(angle: number): number {
  'worklet';
  return angle - FULL_TURN * Math.floor(angle / FULL_TURN);
}

export function getOrbitPosition(orbit: Orbit, day: number): Vector {
  'worklet';
  const { semiMajorAxisAu, eccentricity } = orbit;
  const anomaly = solveKeplerEquation(wrapRadians((day - orbit.perihelionDay) * orbit.radiansPerDay), eccentricity);
  return addScaledVector(
    scaleVector(orbit.majorAxis, semiMajorAxisAu * (Math.cos(anomaly) - eccentricity)),
    orbit.minorAxis,
    semiMajorAxisAu * Math.sqrt(1 - eccentricity ** 2) * Math.sin(anomaly),
  );
}

/** The angle at the Sun from the perihelion to `position`, in [0, 2π). */
export function getTrueAnomaly(orbit: Orbit, position: Vector): number {
  'worklet';
  return wrapRadians(Math.atan2(getDotProduct(position, orbit.minorAxis), getDotProduct(position, orbit.majorAxis)));
}

export function getOrbitDistanceAu({ semiMajorAxisAu, eccentricity }: Orbit, trueAnomaly: number): number {
  'worklet';
  return (semiMajorAxisAu * (1 - eccentricity ** 2)) / (1 + eccentricity * Math.cos(trueAnomaly));
}
