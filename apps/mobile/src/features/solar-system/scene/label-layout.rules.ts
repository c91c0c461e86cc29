import { areBoxesOverlapping, type Box } from '../../../components/scene/box.rules';
import { getDistance, type Point } from '../../../platform/point.rules';
import type { Label, Sprite, Viewport } from './scene.types';

const LABEL_HEIGHT = 20;
const LABEL_GAP = 3;
const MIN_LABEL_SPACING = 8;
/** A larger Sun is recognizable, and leaves the room for its label to the inner planets. */
const MAX_LABELED_SUN_RADIUS = 10;
/** An estimate, so that the layout needs no font. */
const CHARACTER_WIDTH = 6.3;
const LABEL_PADDING = 8;
/** Where a label is tried, in order: `y` is 1 on the side that faces away from the viewport's center. */
const SIDES = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0.2, y: 1 },
  { x: -0.2, y: 1 },
];

function isAvailable(box: Box, occupiedBoxes: Box[], viewport: Viewport): boolean {
  'worklet';
  const { x, y, width, height } = box;
  if (x - width / 2 < 0 || x + width / 2 > viewport.width) return false;
  if (y - height / 2 < viewport.top || y + height / 2 > viewport.bottom) return false;
  return !occupiedBoxes.some((other) => areBoxesOverlapping(box, other));
}

/** A label whose far edge, in `direction`, is next to another sprite would seem to name that sprite. */
function isAmbiguous(box: Box, direction: Point, sprites: Sprite[]): boolean {
  'worklet';
  const farEdge = { x: box.x + (direction.x * box.width) / 2, y: box.y + (direction.y * box.height) / 2 };
  return sprites.some((sprite) => getDistance(sprite, farEdge) < sprite.radius + MIN_LABEL_SPACING);
}

/** Earlier sprites have priority. A label that would cover a sprite or crowd another label on every side is left out. */
export function layOutLabels(sprites: Sprite[], viewport: Viewport): Label[] {
  'worklet';
  const occupiedBoxes = sprites.map(({ x, y, radius }) => ({ x, y, width: 2 * radius, height: 2 * radius }));
  const labels: Label[] = [];
  for (const sprite of sprites) {
    if (sprite.bodyId === 'sun' && sprite.radius > MAX_LABELED_SUN_RADIUS) continue;
    const halfWidth = ((sprite.name.length * CHARACTER_WIDTH) / 2 + LABEL_PADDING) * viewport.labelScale;
    const halfHeight = (LABEL_HEIGHT / 2) * viewport.labelScale;
    const outwardSign = Math.round(sprite.y - viewport.center.y) < 0 ? -1 : 1;
    for (const side of SIDES) {
      const direction = { x: side.x, y: outwardSign * side.y };
      const x = sprite.x + direction.x * (sprite.radius + LABEL_GAP + halfWidth);
      const y = sprite.y + direction.y * (sprite.radius + LABEL_GAP + halfHeight);
      const box = { x, y, width: 2 * halfWidth, height: 2 * halfHeight };
      if (!isAvailable(box, occupiedBoxes, viewport) || isAmbiguous(box, direction, sprites)) continue;
      occupiedBoxes.push({
        x,
        y,
        width: box.width + 2 * MIN_LABEL_SPACING,
        height: box.height + 2 * MIN_LABEL_SPACING,
      });
      labels.push({ text: sprite.name, x, y });
      break;
    }
  }
  return labels;
}
