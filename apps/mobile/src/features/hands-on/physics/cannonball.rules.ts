// Distances are from Earth's center, in units of the cannon's distance. Angles are radians traveled around the center.

export type FlightStage = 'flying' | 'landed' | 'orbiting' | 'escaped';

/** km/h, for a circular orbit just above the air. */
const CIRCULAR_SPEED = 28_000;
/** The mountain is drawn far too tall, so that the fall can be seen. */
export const GROUND_DISTANCE = 86 / 110;
/** An escape is reported beyond `ESCAPE_DISTANCE`, and the flight stops at `MAXIMUM_DISTANCE`. */
const ESCAPE_DISTANCE = 6;
const MAXIMUM_DISTANCE = 24;
const CIRCULAR_RADIANS_PER_SECOND = 1.6;
const MAXIMUM_STEP_SECONDS = 0.01;

/** The conic section of a ball that is fired horizontally at `speed` km/h. */
export function getBallDistance(speed: number, angle: number): number {
  'worklet';
  const energyRatio = (speed / CIRCULAR_SPEED) ** 2;
  return energyRatio / (1 + (energyRatio - 1) * Math.cos(angle));
}

/** Infinity for a ball that never lands. */
export function getLandingAngle(speed: number): number {
  'worklet';
  const energyRatio = (speed / CIRCULAR_SPEED) ** 2;
  const cosine = (energyRatio / GROUND_DISTANCE - 1) / (energyRatio - 1);
  return Math.abs(cosine) <= 1 ? Math.acos(cosine) : Infinity;
}

/** The ball's angle `elapsedSeconds` later. It sweeps equal areas in equal times. */
export function advanceBall(speed: number, angle: number, elapsedSeconds: number): number {
  'worklet';
  const stepCount = Math.ceil(elapsedSeconds / MAXIMUM_STEP_SECONDS);
  const angularMomentum = (CIRCULAR_RADIANS_PER_SECOND * speed) / CIRCULAR_SPEED;
  const landingAngle = getLandingAngle(speed);
  let nextAngle = angle;
  for (let step = 0; step < stepCount; step += 1) {
    const distance = getBallDistance(speed, nextAngle);
    if (distance > MAXIMUM_DISTANCE) break;
    nextAngle = Math.min(landingAngle, nextAngle + (angularMomentum / distance ** 2) * (elapsedSeconds / stepCount));
  }
  return nextAngle;
}

export function getFlightStage(speed: number, angle: number): FlightStage {
  'worklet';
  if (angle >= getLandingAngle(speed)) return 'landed';
  if (angle > Math.PI) return 'orbiting';
  const isUnbound = speed >= Math.SQRT2 * CIRCULAR_SPEED;
  return isUnbound && getBallDistance(speed, angle) > ESCAPE_DISTANCE ? 'escaped' : 'flying';
}
