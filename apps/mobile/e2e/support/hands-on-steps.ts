import type { Locator, Page } from '@playwright/test';
import { SCENE_UNITS } from '../../src/components/picture-layout.rules';
import { pressButton, type Launch } from './app';
import { dragFinger, getBoundingBox, type Coordinates } from './touch-steps';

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

/** Like `dragFinger`, in the scene's drawing units. */
export async function dragInScene(
  page: Page,
  from: Coordinates,
  to: Coordinates,
  whileHeld?: () => Promise<void>,
): Promise<void> {
  const box = await getBoundingBox(getScene(page));
  const scale = box.width / SCENE_UNITS.width;
  const toViewport = ([x, y]: Coordinates): Coordinates => [box.x + x * scale, box.y + y * scale];
  await dragFinger(page, toViewport(from), toViewport(to), whileHeld);
}
