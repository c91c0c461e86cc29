import { getDotProduct, subtractVectors, type Vector } from '../../../platform/vector.rules';
import type { ScreenPosition, View, Viewport } from './scene.types';

/** Neptune's orbit radius as a share of the width, and of the height, in which the tilt shortens it. */
const RADIUS_PER_WIDTH = 0.485;
const RADIUS_PER_HEIGHT = 0.59;
const TABLET = { minWidth: 600, labelScale: 1.25 };

export function createViewport(width: number, top: number, bottom: number, minLabelScale: number = 1): Viewport {
  'worklet';
  const height = Math.max(1, bottom - top);
  const radius = Math.min(width * RADIUS_PER_WIDTH, height * RADIUS_PER_HEIGHT);
  const labelScale = Math.max(minLabelScale, width >= TABLET.minWidth ? TABLET.labelScale : 1);
  return { width, top, bottom, center: { x: width / 2, y: top + height / 2 }, radius, labelScale };
}

export function toScreenDirection(direction: Vector, { right, up, front }: View): ScreenPosition {
  'worklet';
  return {
    x: getDotProduct(direction, right),
    y: -getDotProduct(direction, up),
    depth: getDotProduct(direction, front),
  };
}

/** An orthographic projection of a map position. */
export function toScreenPosition(position: Vector, view: View): ScreenPosition {
  'worklet';
  const { pointsPerUnit, viewport } = view;
  const { x, y, depth } = toScreenDirection(subtractVectors(position, view.center), view);
  return {
    x: viewport.center.x + x * pointsPerUnit,
    y: viewport.center.y + y * pointsPerUnit,
    depth: depth * pointsPerUnit,
  };
}
