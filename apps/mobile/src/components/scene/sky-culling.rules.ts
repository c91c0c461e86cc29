import { blendDirections } from './sky-projection.rules';
import type { Direction, SkyView } from './sky-projection.types';
import { getDotProduct } from '../../platform/vector.rules';

/** The directions within `radius` radians of `axis`. */
export type Cone = { axis: Direction; radius: number };

export function getAngleBetween(first: Direction, second: Direction): number {
  'worklet';
  return Math.acos(Math.min(1, getDotProduct(first, second)));
}

export function getBoundingCone(directions: Direction[]): Cone {
  const axis = blendDirections(directions);
  return { axis, radius: Math.max(...directions.map((direction) => getAngleBetween(direction, axis))) };
}

/** The angle from the center of `view` to the farthest corner of the screen, in radians. */
export function getCornerAngle({ center, scale }: SkyView, width: number, height: number): number {
  'worklet';
  const distance = Math.hypot(Math.max(center.x, width - center.x), Math.max(center.y, height - center.y));
  return 2 * Math.atan(distance / scale);
}

/** The sky on the inner side of an edge that is `distance` points from the center. `inwardSign` orients `screenAxis`. */
function getEdgeCone(view: SkyView, screenAxis: Direction, inwardSign: 1 | -1, distance: number): Cone {
  'worklet';
  return {
    axis: blendDirections([screenAxis, view.forward], [inwardSign * view.scale, distance]),
    radius: Math.PI / 2 + Math.atan(distance / view.scale),
  };
}

/**
 * The sky on a screen of `width` × `height` points is the intersection of these cones, because a straight edge of a
 * stereographic view is a circle in the sky. The first cone reaches the farthest corner, and excludes the most.
 */
export function getViewCones(view: SkyView, width: number, height: number): Cone[] {
  'worklet';
  const { x, y } = view.center;
  return [
    { axis: view.forward, radius: getCornerAngle(view, width, height) },
    getEdgeCone(view, view.right, 1, x),
    getEdgeCone(view, view.right, -1, width - x),
    getEdgeCone(view, view.up, 1, height - y),
    getEdgeCone(view, view.up, -1, y),
  ];
}

/** Keeps every item that is at least partly on screen, and a few that are just outside it. */
export function selectInView<Item extends { bounds: Cone }>(items: Item[], viewCones: Cone[]): Item[] {
  'worklet';
  let remainingItems = items;
  for (const { axis, radius } of viewCones) {
    remainingItems = remainingItems.filter(({ bounds }) => {
      const maximumAngle = radius + bounds.radius;
      return getDotProduct(bounds.axis, axis) >= Math.cos(maximumAngle) || maximumAngle >= Math.PI;
    });
  }
  return remainingItems;
}
