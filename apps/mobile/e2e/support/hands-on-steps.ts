import type { Locator, Page } from '@playwright/test';
import { SCENE_UNITS } from '../../src/components/picture-layout.rules';
import { pressButton, type Launch } from './app';

type Coordinates = [x: number, y: number];

const DRAG_STEP_COUNT = 5;

export function getLessonLaunch(lessonId: string): Launch {
  return { route: 'Lesson', params: { lessonId } };
}

export function getScene(page: Page): Locator {
  return page.getByTestId('hands-on-scene');
}

export function getCaption(page: Page): Locator {
  return page.getByRole('textbox', { name: 'What is happening' });
}

export async function turnToHandsOnPage(page: Page): Promise<void> {
  while (!(await getScene(page).isVisible())) await pressButton(page, 'Next');
}

/** Moves one finger between two viewport positions, and lifts it after `whileHeld`. */
export async function dragFinger(
  page: Page,
  from: Coordinates,
  to: Coordinates,
  whileHeld?: () => Promise<void>,
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const touchPoints = [{ x: from[0] + (to[0] - from[0]) * fraction, y: from[1] + (to[1] - from[1]) * fraction }];
    await devTools.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await whileHeld?.();
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Like `dragFinger`, in the scene's drawing units. */
export async function dragInScene(
  page: Page,
  from: Coordinates,
  to: Coordinates,
  whileHeld?: () => Promise<void>,
): Promise<void> {
  const box = await getScene(page).boundingBox();
  if (!box) throw new Error('The hands-on scene is not visible');
  const scale = box.width / SCENE_UNITS.width;
  const toViewport = ([x, y]: Coordinates): Coordinates => [box.x + x * scale, box.y + y * scale];
  await dragFinger(page, toViewport(from), toViewport(to), whileHeld);
}
