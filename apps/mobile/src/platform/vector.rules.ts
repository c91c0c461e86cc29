export type Vector = [x: number, y: number, z: number];

export function getLength(vector: Vector): number {
  'worklet';
  return Math.hypot(vector[0], vector[1], vector[2]);
}

export function scaleVector(vector: Vector, factor: number): Vector {
  'worklet';
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** `origin + direction × factor`. */
export function addScaledVector(origin: Vector, direction: Vector, factor: number): Vector {
  'worklet';
  return [origin[0] + direction[0] * factor, origin[1] + direction[1] * factor, origin[2] + direction[2] * factor];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  'worklet';
  return addScaledVector(first, second, -1);
}

/** The zero vector stays zero. */
export function resizeVector(vector: Vector, length: number): Vector {
  'worklet';
  return scaleVector(vector, length / (getLength(vector) || 1));
}

export function getCrossProduct([x1, y1, z1]: Vector, [x2, y2, z2]: Vector): Vector {
  return [y1 * z2 - z1 * y2, z1 * x2 - x1 * z2, x1 * y2 - y1 * x2];
}

export function getDotProduct(first: Vector, second: Vector): number {
  'worklet';
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}
