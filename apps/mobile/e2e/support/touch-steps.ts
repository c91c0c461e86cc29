import type { Locator, Page } from '@playwright/test';
import { interpolateValue } from '../../src/platform/interpolation.rules';

export type Coordinates = [x: number, y: number];

type Stroke = [from: Coordinates, to: Coordinates];
type BoundingBox = { x: number; y: number; width: number; height: number };
type MoveOptions = { stepCount?: number; whileHeld?: () => Promise<void> };

export async function getBoundingBox(target: Locator): Promise<BoundingBox> {
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  return box;
}

/** Moves one finger along each of `strokes` at once, in viewport positions, and lifts them after `whileHeld`. */
export async function moveFingers(
  page: Page,
  strokes: Stroke[],
  { stepCount = 5, whileHeld }: MoveOptions = {},
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = strokes.map(([from, to], id) => ({
      id,
      x: interpolateValue(from[0], to[0], step / stepCount),
      y: interpolateValue(from[1], to[1], step / stepCount),
    }));
    await devTools.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await whileHeld?.();
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function dragFinger(
  page: Page,
  from: Coordinates,
  to: Coordinates,
  whileHeld?: () => Promise<void>,
): Promise<void> {
  return moveFingers(page, [[from, to]], { whileHeld });
}

/** Changes the horizontal gap between two fingers, in points, around their midpoint. */
export function pinchFingers(page: Page, [x, y]: Coordinates, startGap: number, endGap: number): Promise<void> {
  const strokes = [-0.5, 0.5].map((side): Stroke => [
    [x + side * startGap, y],
    [x + side * endGap, y],
  ]);
  return moveFingers(page, strokes, { stepCount: 12 });
}

/** Drags along the horizontal center line of `target`, between two fractions of its width. */
export async function dragAcross(target: Locator, startFraction: number, endFraction: number): Promise<void> {
  const { x, y, width, height } = await getBoundingBox(target);
  const centerY = y + height / 2;
  await dragFinger(target.page(), [x + width * startFraction, centerY], [x + width * endFraction, centerY]);
}
