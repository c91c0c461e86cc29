import type { GroundPoint } from '@orbitling/artwork';
import { clampValue } from '../../platform/interpolation.rules';
import { getGroundHeight } from './height-map.rules';
import { getBallisticRise, TAKEOFF_SPEED } from './jump.rules';
import type { Terrain, Walker, WalkInput } from './surface-walk.types';

export const START_WALKER: Walker = { x: 0, z: 0, heading: 0, pitch: -0.02, altitude: 0, verticalSpeed: 0 };
export const IDLE_INPUT: WalkInput = { forward: 0, turn: 0, tilt: 0 };

/** m/s. */
const WALK_SPEED = 7;
/** rad/s. */
const TURN_SPEED = 1.4;
const MAX_PITCH = 1.1;
const MAX_STEP_SECONDS = 1 / 120;

export function isAirborne({ altitude, verticalSpeed }: Walker): boolean {
  'worklet';
  return altitude > 0 || verticalSpeed > 0;
}

export function isDryGround({ heightMap, liquidLevel }: Terrain, point: GroundPoint): boolean {
  'worklet';
  return getGroundHeight(heightMap, point) >= liquidLevel;
}

export function movePoint({ x, z }: GroundPoint, heading: number, distance: number): GroundPoint {
  'worklet';
  return { x: x + Math.sin(heading) * distance, z: z + Math.cos(heading) * distance };
}

export function combineInputs(first: WalkInput, second: WalkInput): WalkInput {
  'worklet';
  return {
    forward: clampValue(first.forward + second.forward, -1, 1),
    turn: clampValue(first.turn + second.turn, -1, 1),
    tilt: clampValue(first.tilt + second.tilt, -1, 1),
  };
}

export function turnWalker(walker: Walker, headingChange: number, pitchChange: number): Walker {
  'worklet';
  return {
    ...walker,
    heading: walker.heading + headingChange,
    pitch: clampValue(walker.pitch + pitchChange, -MAX_PITCH, MAX_PITCH),
  };
}

export function startJump(walker: Walker): Walker {
  'worklet';
  return isAirborne(walker) ? walker : { ...walker, verticalSpeed: TAKEOFF_SPEED };
}

function getGroundRise({ heightMap }: Terrain, start: GroundPoint, end: GroundPoint): number {
  'worklet';
  return getGroundHeight(heightMap, end) - getGroundHeight(heightMap, start);
}

/** `distance` is measured along the slope, so a cliff is slow to climb. A shore stops the walker. */
function getNextPoint(walker: Walker, terrain: Terrain, distance: number): GroundPoint {
  'worklet';
  if (distance === 0) return walker;
  const slope = isAirborne(walker)
    ? 0
    : getGroundRise(terrain, walker, movePoint(walker, walker.heading, distance)) / distance;
  const point = movePoint(walker, walker.heading, distance / Math.hypot(1, slope));
  return isDryGround(terrain, point) ? point : walker;
}

function integrateStep(walker: Walker, input: WalkInput, terrain: Terrain, seconds: number): Walker {
  'worklet';
  const turned = turnWalker(walker, input.turn * TURN_SPEED * seconds, input.tilt * TURN_SPEED * seconds);
  const { x, z } = getNextPoint(turned, terrain, input.forward * WALK_SPEED * seconds);
  const grounded = { ...turned, x, z, altitude: 0, verticalSpeed: 0 };
  if (!isAirborne(walker)) return grounded;
  const rise = getBallisticRise(walker.verticalSpeed, terrain.gravity, seconds);
  const altitude = walker.altitude + rise - getGroundRise(terrain, walker, grounded);
  return altitude > 0
    ? { ...grounded, altitude, verticalSpeed: walker.verticalSpeed - terrain.gravity * seconds }
    : grounded;
}

/** Returns `walker` itself when nothing moves, so that the scene is not redrawn. */
export function advanceWalker(walker: Walker, input: WalkInput, terrain: Terrain, elapsedSeconds: number): Walker {
  'worklet';
  if (input.forward === 0 && input.turn === 0 && input.tilt === 0 && !isAirborne(walker)) return walker;
  const stepCount = Math.ceil(elapsedSeconds / MAX_STEP_SECONDS);
  let current = walker;
  for (let step = 0; step < stepCount; step += 1)
    current = integrateStep(current, input, terrain, elapsedSeconds / stepCount);
  return current;
}
