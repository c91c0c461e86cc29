import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import type { Point } from '../../platform/point.rules';
import { getDotProduct, type Vector } from '../../platform/vector.rules';

/** Degrees north and east. */
export type SurfacePoint = { latitude: number; longitude: number };

/** An orthographic view. `latitude` and `longitude` name the surface point at the center of the disc. */
export type GlobeView = SurfacePoint & {
  /** Degrees by which the north pole is turned clockwise from straight up. */
  roll: number;
  centerX: number;
  centerY: number;
  radius: number;
};

/** The screen's directions in the globe's frame. `front` points at the viewer. */
type ViewAxes = { right: Vector; up: Vector; front: Vector };

/** `isVisible` is false when the globe hides the point. */
type ProjectedPoint = Point & { isVisible: boolean };

/** In the globe's frame: x points to latitude 0 and longitude 0, y to 90° east, z to the north pole. */
export function toGlobeVector({ latitude, longitude }: SurfacePoint): Vector {
  'worklet';
  const axisDistance = Math.cos(latitude * RADIANS_PER_DEGREE);
  return [
    axisDistance * Math.cos(longitude * RADIANS_PER_DEGREE),
    axisDistance * Math.sin(longitude * RADIANS_PER_DEGREE),
    Math.sin(latitude * RADIANS_PER_DEGREE),
  ];
}

/** The vector may have any length. */
export function toSurfacePoint([x, y, z]: Vector): SurfacePoint {
  'worklet';
  return {
    latitude: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    longitude: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

/** Rotates `axis` by `degrees` toward `perpendicularAxis`. */
function rotateAxis(axis: Vector, perpendicularAxis: Vector, degrees: number): Vector {
  'worklet';
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return [
    axis[0] * cosine + perpendicularAxis[0] * sine,
    axis[1] * cosine + perpendicularAxis[1] * sine,
    axis[2] * cosine + perpendicularAxis[2] * sine,
  ];
}

export function getViewAxes(view: SurfacePoint & { roll: number }): ViewAxes {
  'worklet';
  const east = toGlobeVector({ latitude: 0, longitude: view.longitude + 90 });
  const north = toGlobeVector({ latitude: view.latitude + 90, longitude: view.longitude });
  return {
    right: rotateAxis(east, north, view.roll),
    up: rotateAxis(east, north, view.roll + 90),
    front: toGlobeVector(view),
  };
}

/** The uniforms that every shader of a globe takes. */
export function getGlobeUniforms(view: GlobeView, subsolarPoint: SurfacePoint): Record<string, number | number[]> {
  'worklet';
  const { centerX, centerY, radius } = view;
  return { ...getViewAxes(view), center: [centerX, centerY], radius, sun: toGlobeVector(subsolarPoint) };
}

/**
 * Projects unit vectors, with the axes of `view` computed once. `distanceRatio` is their distance from the globe's
 * center, in radii: above 1 for an orbit.
 */
export function createGlobeProjection(view: GlobeView, distanceRatio: number): (vector: Vector) => ProjectedPoint {
  'worklet';
  const { right, up, front } = getViewAxes(view);
  return (vector) => {
    const discX = getDotProduct(vector, right) * distanceRatio;
    const discY = getDotProduct(vector, up) * distanceRatio;
    return {
      x: view.centerX + discX * view.radius,
      y: view.centerY - discY * view.radius,
      isVisible: getDotProduct(vector, front) >= 0 || Math.hypot(discX, discY) > 1,
    };
  };
}

export function projectSurfacePoint(point: SurfacePoint, view: GlobeView, distanceRatio: number = 1): ProjectedPoint {
  'worklet';
  return createGlobeProjection(view, distanceRatio)(toGlobeVector(point));
}
