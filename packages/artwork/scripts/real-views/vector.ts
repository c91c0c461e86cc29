/** In view space, x points right, y up and z toward the viewer. */
export type Vector = { x: number; y: number; z: number };

/** Degrees east and north. */
export type Coordinates = { longitude: number; latitude: number };

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Longitude 0 and latitude 0 is the z axis, and the north pole is the y axis. */
export function toUnitVector({ longitude, latitude }: Coordinates): Vector {
  const parallelRadius = Math.cos(latitude * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.sin(longitude * RADIANS_PER_DEGREE),
    y: Math.sin(latitude * RADIANS_PER_DEGREE),
    z: parallelRadius * Math.cos(longitude * RADIANS_PER_DEGREE),
  };
}

export function toCoordinates({ x, y, z }: Vector): Coordinates {
  return {
    longitude: Math.atan2(x, z) / RADIANS_PER_DEGREE,
    latitude: Math.asin(Math.min(1, Math.max(-1, y))) / RADIANS_PER_DEGREE,
  };
}

/** Returns the rotation from view space to map space for a north-up view of `center`. */
export function createViewRotation(center: Coordinates): (vector: Vector) => Vector {
  const right = toUnitVector({ longitude: center.longitude + 90, latitude: 0 });
  const up = toUnitVector({ longitude: center.longitude, latitude: center.latitude + 90 });
  const forward = toUnitVector(center);
  return ({ x, y, z }) => ({
    x: x * right.x + y * up.x + z * forward.x,
    y: x * right.y + y * up.y + z * forward.y,
    z: x * right.z + y * up.z + z * forward.z,
  });
}
