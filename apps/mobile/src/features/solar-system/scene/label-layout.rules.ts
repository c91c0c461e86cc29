import type { Label, Sprite, Viewport } from './scene.types';

const LABEL_HEIGHT = 20;
const LABEL_GAP = 3;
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

type Bounds = { left: number; right: number; top: number; bottom: number };

function createBounds(x: number, y: number, halfWidth: number, halfHeight: number): Bounds {
  'worklet';
  return { left: x - halfWidth, right: x + halfWidth, top: y - halfHeight, bottom: y + halfHeight };
}

function isAvailable({ left, right, top, bottom }: Bounds, occupiedBounds: Bounds[], viewport: Viewport): boolean {
  'worklet';
  if (left < 0 || right > viewport.width || top < viewport.top || bottom > viewport.bottom) return false;
  return !occupiedBounds.some(
    (other) => left < other.right && right > other.left && top < other.bottom && bottom > other.top,
  );
}

/** Earlier sprites have priority. A label that would cover a sprite or another label on every side is left out. */
export function layOutLabels(sprites: Sprite[], viewport: Viewport): Label[] {
  'worklet';
  const occupiedBounds = sprites.map(({ x, y, radius }) => createBounds(x, y, radius, radius));
  const labels: Label[] = [];
  for (const sprite of sprites) {
    const halfWidth = ((sprite.name.length * CHARACTER_WIDTH) / 2 + LABEL_PADDING) * viewport.labelScale;
    const halfHeight = (LABEL_HEIGHT / 2) * viewport.labelScale;
    const outwardSign = Math.round(sprite.y - viewport.center.y) < 0 ? -1 : 1;
    for (const side of SIDES) {
      const x = sprite.x + side.x * (sprite.radius + LABEL_GAP + halfWidth);
      const y = sprite.y + outwardSign * side.y * (sprite.radius + LABEL_GAP + halfHeight);
      const bounds = createBounds(x, y, halfWidth, halfHeight);
      if (!isAvailable(bounds, occupiedBounds, viewport)) continue;
      occupiedBounds.push(bounds);
      labels.push({ text: sprite.name, x, y });
      break;
    }
  }
  return labels;
}
