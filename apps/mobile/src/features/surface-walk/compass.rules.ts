import type { GroundPoint } from '@orbitling/artwork';
import { clampValue } from '../../platform/interpolation.rules';
import type { SurfaceObject, Terrain, Walker } from './surface-walk.types';
import { isDryGround, movePoint, START_WALKER } from './walker.rules';

/** In object sizes: an object is found within `REACH`, and guided steps stop at `VIEWING_DISTANCE`. */
const REACH = 1.4;
const VIEWING_DISTANCE = 1.3;
const GUIDED_STEP_METERS = 12;

export function getGroundDistance(start: GroundPoint, end: GroundPoint): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.z - start.z);
}

/** Radians clockwise from north. */
export function getBearing(start: GroundPoint, end: GroundPoint): number {
  'worklet';
  return Math.atan2(end.x - start.x, end.z - start.z);
}

export function findReachedObject(point: GroundPoint, objects: readonly SurfaceObject[]): SurfaceObject | undefined {
  'worklet';
  return objects.find((object) => getGroundDistance(point, object) <= object.size * REACH);
}

/** Faces `target` and moves one stride toward it. A stride that would end in a lake continues to the far shore. */
export function takeGuidedStep(walker: Walker, target: SurfaceObject, terrain: Terrain): Walker {
  const heading = getBearing(walker, target);
  const distance = getGroundDistance(walker, target);
  let stride = clampValue(distance - target.size * VIEWING_DISTANCE, 0, GUIDED_STEP_METERS);
  while (stride < distance && !isDryGround(terrain, movePoint(walker, heading, stride))) stride += 1;
  return { ...START_WALKER, ...movePoint(walker, heading, stride), heading };
}
