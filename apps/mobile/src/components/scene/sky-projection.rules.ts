import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import type { Point } from '../../platform/point.rules';
import { getDotProduct } from '../../platform/vector.rules';
import { getViewAxes, toGlobeVector, toSurfacePoint } from './globe-projection.rules';
import type { Axes, Direction, SkyFrame, SkyPosition, SkyProjection, SkyView } from './sky-projection.types';

/** The direction of the weighted sum of `directions`. A missing weight is 1. */
export function blendDirections(directions: Direction[], weights: number[] = []): Direction {
  'worklet';
  const sum: Direction = [0, 0, 0];
  directions.forEach((direction, index) => {
    const weight = weights[index] ?? 1;
    sum[0] += direction[0] * weight;
    sum[1] += direction[1] * weight;
    sum[2] += direction[2] * weight;
  });
  const length = Math.hypot(sum[0], sum[1], sum[2]);
  return [sum[0] / length, sum[1] / length, sum[2] / length];
}

/** The direction at a longitude and latitude of the coordinate system `axes`, in degrees. */
export function getSkyDirection(axes: Axes, longitude: number, latitude: number): Direction {
  'worklet';
  return blendDirections(axes, toGlobeVector({ longitude, latitude }));
}

export function locateDirection(direction: Direction, [north, east, zenith]: Axes): SkyPosition {
  const { latitude, longitude } = toSurfacePoint([
    getDotProduct(direction, north),
    getDotProduct(direction, east),
    getDotProduct(direction, zenith),
  ]);
  return { altitude: latitude, azimuth: (longitude + 360) % 360 };
}

/** The `SkyView.scale` at which `angleDegrees` of sky, centered in the view, spans `length` points. */
export function getViewScale(angleDegrees: number, length: number): number {
  return length / 2 / Math.tan((angleDegrees * RADIANS_PER_DEGREE) / 4);
}

/** What an observer sees who faces `position`, with the horizon level. */
export function createHorizonView(
  horizon: Axes,
  { azimuth, altitude }: SkyPosition,
  scale: number,
  center: Point,
): SkyView {
  'worklet';
  return {
    right: getSkyDirection(horizon, azimuth + 90, 0),
    up: getSkyDirection(horizon, azimuth, altitude + 90),
    forward: getSkyDirection(horizon, azimuth, altitude),
    scale,
    center,
  };
}

/** Fits `frame` into a square of `size` points. */
export function createFrameView(frame: SkyFrame, size: number, center: Point = { x: size / 2, y: size / 2 }): SkyView {
  // The celestial sphere is seen from inside, which mirrors the axes and the roll of a globe.
  const { right, up, front } = getViewAxes({
    longitude: frame.rightAscension,
    latitude: frame.declination,
    roll: -frame.rotation,
  });
  return { right: blendDirections([right], [-1]), up, forward: front, scale: getViewScale(frame.width, size), center };
}

/** Reads `view` once and inlines the dot products, because the result runs for each star of each frame. */
export function createSkyProjection({ right, up, forward, scale, center }: SkyView): SkyProjection {
  'worklet';
  const [rightX, rightY, rightZ] = right;
  const [upX, upY, upZ] = up;
  const [forwardX, forwardY, forwardZ] = forward;
  const { x: centerX, y: centerY } = center;
  return (direction) => {
    const x = direction[0];
    const y = direction[1];
    const z = direction[2];
    const factor = scale / (1 + x * forwardX + y * forwardY + z * forwardZ);
    return {
      x: centerX + (x * rightX + y * rightY + z * rightZ) * factor,
      y: centerY - (x * upX + y * upY + z * upZ) * factor,
    };
  };
}

export function projectDirection(direction: Direction, view: SkyView): Point {
  'worklet';
  return createSkyProjection(view)(direction);
}

export function unprojectPoint(point: Point, view: SkyView): Direction {
  const x = (point.x - view.center.x) / view.scale;
  const y = (view.center.y - point.y) / view.scale;
  return blendDirections([view.right, view.up, view.forward], [2 * x, 2 * y, 1 - x * x - y * y]);
}
