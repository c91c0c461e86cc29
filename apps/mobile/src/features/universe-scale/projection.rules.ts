import { areBoxesOverlapping, type Box } from '../../components/scene/box.rules';
import { clampValue, getRangeFraction } from '../../platform/interpolation.rules';
import type { Point } from '../../platform/point.rules';
import { getLongerSide } from './placement.rules';
import { MAXIMUM_ZOOM, MINIMUM_ZOOM, PICTURE_SIZE } from './universe-scale.constants';
import type { Camera, ScaleObject, Sprite, Viewport } from './universe-scale.types';

// Multiples of the focus square's side.
const FOCUSED_OBJECT_SIZE = 0.5;
const MAXIMUM_RULER_LENGTH = 0.6;
const FADE_OUT_SIZES = { start: 1.3, end: 2.8 };

// In points.
const FADE_IN_SIZES = { start: 1.5, end: 5 };
const MINIMUM_TAPPABLE_SIZE = 8;
const TAP_TOLERANCE = 24;

export function clampZoom(zoom: number): number {
  'worklet';
  return clampValue(zoom, MINIMUM_ZOOM, MAXIMUM_ZOOM);
}

/** The visible objects, largest first, which is their drawing order. */
export function projectObjects(objects: readonly ScaleObject[], camera: Camera, viewport: Viewport): Sprite[] {
  'worklet';
  const { width, height, center, focusSize } = viewport;
  const screenBox = { x: width / 2, y: height / 2, width, height };
  const pointsPerMeter = focusSize / 10 ** camera.zoom;
  const sprites: Sprite[] = [];
  for (const object of objects) {
    const size = getLongerSide(object.box) * pointsPerMeter;
    const opacity =
      getRangeFraction(size, FADE_IN_SIZES.start, FADE_IN_SIZES.end) -
      getRangeFraction(size / focusSize, FADE_OUT_SIZES.start, FADE_OUT_SIZES.end);
    if (opacity <= 0) continue;
    const box = {
      x: center.x + object.box.x * pointsPerMeter - camera.offsetX * focusSize,
      y: center.y + object.box.y * pointsPerMeter - camera.offsetY * focusSize,
      width: object.box.width * pointsPerMeter,
      height: object.box.height * pointsPerMeter,
    };
    if (areBoxesOverlapping(box, screenBox)) sprites.unshift({ object, box, opacity });
  }
  return sprites;
}

export function isMeasuredVertically({ dimension }: ScaleObject): boolean {
  'worklet';
  return dimension === 'tall' || dimension === 'north-south';
}

/** The length, in points, of the part of the drawing that `sizeMeters` measures. */
export function getMeasuredLength({ object, box }: Sprite): number {
  'worklet';
  return (object.sizeMeters / object.box.width) * box.width;
}

/** The square that the whole picture fits in, including its margin. */
export function getPictureBox(sprite: Sprite): Box {
  'worklet';
  const [left, top, right, bottom] = sprite.object.bounds;
  const pointsPerUnit = getMeasuredLength(sprite) / sprite.object.span;
  return {
    x: sprite.box.x + ((PICTURE_SIZE - left - right) / 2) * pointsPerUnit,
    y: sprite.box.y + ((PICTURE_SIZE - top - bottom) / 2) * pointsPerUnit,
    width: PICTURE_SIZE * pointsPerUnit,
    height: PICTURE_SIZE * pointsPerUnit,
  };
}

/** The largest power of ten meters that fits, and its length in points. */
export function getRuler(zoom: number, focusSize: number): { exponent: number; length: number } {
  'worklet';
  const exponent = Math.floor(zoom + Math.log10(MAXIMUM_RULER_LENGTH));
  return { exponent, length: focusSize * 10 ** (exponent - zoom) };
}

export function getFocusCamera({ box }: ScaleObject): Camera {
  const zoom = clampZoom(Math.log10(getLongerSide(box) / FOCUSED_OBJECT_SIZE));
  return { zoom, offsetX: box.x / 10 ** zoom, offsetY: box.y / 10 ** zoom };
}

function getDistanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(0, Math.abs(x - box.x) - box.width / 2),
    Math.max(0, Math.abs(y - box.y) - box.height / 2),
  );
}

/** The object nearest to `point`, within `TAP_TOLERANCE`. The smallest wins a tie, because it is drawn on top. */
export function findTappedObject(sprites: readonly Sprite[], point: Point): ScaleObject | undefined {
  return sprites
    .filter(({ box }) => getLongerSide(box) >= MINIMUM_TAPPABLE_SIZE)
    .map(({ object, box }) => ({ object, distance: getDistanceToBox(point, box) }))
    .filter(({ distance }) => distance <= TAP_TOLERANCE)
    .sort((first, second) => first.distance - second.distance || first.object.sizeMeters - second.object.sizeMeters)
    .at(0)?.object;
}
