/** m/s². */
export const EARTH_GRAVITY = 9.81;
const EARTH_JUMP_METERS = 0.5;
/** m/s, the same on every world. */
export const TAKEOFF_SPEED = Math.sqrt(2 * EARTH_GRAVITY * EARTH_JUMP_METERS);

export function getJumpHeight(gravity: number): number {
  return TAKEOFF_SPEED ** 2 / (2 * gravity);
}

export function getJumpSeconds(gravity: number): number {
  return (2 * TAKEOFF_SPEED) / gravity;
}

/** The height gained in `seconds` of free flight that starts at `verticalSpeed`. */
export function getBallisticRise(verticalSpeed: number, gravity: number, seconds: number): number {
  'worklet';
  return verticalSpeed * seconds - (gravity * seconds * seconds) / 2;
}
