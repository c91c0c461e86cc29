import type { Size } from '@orbitling/ui';
import { getDotProduct, type Vector } from '../../../platform/vector.rules';
import { getGroundHeight } from '../height-map.rules';
import type { HeightMap, SurfaceObject, Walker } from '../surface-walk.types';
import type { SkyPosition } from './scenery.constants';

/** The fields are also the camera uniforms of both shaders. `center` and `focalLength` are in canvas points. */
export type Camera = {
  eye: Vector;
  right: Vector;
  up: Vector;
  forward: Vector;
  center: [x: number, y: number];
  focalLength: number;
};

/** `x` and `y` are in canvas points, and `depth` is in meters along the camera's axis. */
type Projection = { x: number; y: number; depth: number };

const EYE_HEIGHT = 1.9;
const MIN_DEPTH = 0.05;
const OFF_SCREEN: Projection = { x: -10_000, y: -10_000, depth: 10_000 };
/** How far down an object's picture the ground is. */
const SPRITE_BASELINE = 0.9;
const MAX_RENDER_SCALE = 0.7;
const MAX_RENDERED_PIXELS = 650_000;

/** The canvas's side as a fraction of the scene's. */
export function getRenderScale({ width, height }: Size, pixelRatio: number): number {
  return Math.min(MAX_RENDER_SCALE, Math.sqrt(MAX_RENDERED_PIXELS / (width * height)) / pixelRatio);
}

/** The longer side of the view spans 90 degrees. */
export function getFocalLength({ width, height }: Size): number {
  'worklet';
  return Math.max(width, height) / 2;
}

export function getDirection({ azimuth, elevation }: SkyPosition): Vector {
  'worklet';
  return [Math.sin(azimuth) * Math.cos(elevation), Math.sin(elevation), Math.cos(azimuth) * Math.cos(elevation)];
}

export function getCamera(walker: Walker, heightMap: HeightMap, size: Size): Camera {
  'worklet';
  const { x, z, heading, pitch, altitude } = walker;
  return {
    eye: [x, getGroundHeight(heightMap, walker) + altitude + EYE_HEIGHT, z],
    right: getDirection({ azimuth: heading + Math.PI / 2, elevation: 0 }),
    up: getDirection({ azimuth: heading, elevation: pitch + Math.PI / 2 }),
    forward: getDirection({ azimuth: heading, elevation: pitch }),
    center: [size.width / 2, size.height / 2],
    focalLength: getFocalLength(size),
  };
}

/** Projects an offset from the eye. What is behind the camera lands far off screen. */
export function projectOffset({ right, up, forward, center, focalLength }: Camera, offset: Vector): Projection {
  'worklet';
  const depth = getDotProduct(offset, forward);
  if (depth < MIN_DEPTH) return OFF_SCREEN;
  return {
    x: center[0] + (getDotProduct(offset, right) * focalLength) / depth,
    y: center[1] - (getDotProduct(offset, up) * focalLength) / depth,
    depth,
  };
}

export function getSpriteBounds(
  camera: Camera,
  heightMap: HeightMap,
  object: SurfaceObject,
): [left: number, top: number, side: number, depth: number] {
  'worklet';
  const { eye, focalLength } = camera;
  const { x, y, depth } = projectOffset(camera, [
    object.x - eye[0],
    getGroundHeight(heightMap, object) - eye[1],
    object.z - eye[2],
  ]);
  const side = (object.size * focalLength) / depth;
  // The depth is that of the object's near edge, so that the ground under it does not cut off its shadow.
  return [x - side / 2, y - side * SPRITE_BASELINE, side, depth * 0.85 - object.size / 3];
}
