import { expect, type Locator, type Page } from '@playwright/test';
import { SCENE_UNITS } from '../../src/components/picture-layout.rules';
import { getDeviceOptions, pressButton, type Launch } from './app';
import { dragFinger, getBoundingBox, type Coordinates } from './touch-steps';

export function getLessonLaunch(lessonId: string): Launch {
  return { route: 'Lesson', params: { lessonId } };
}

export function getScene(page: Page): Locator {
  return page.getByTestId('hands-on-scene');
}

export async function expectCaption(page: Page, expected: string | RegExp): Promise<void> {
  if (getDeviceOptions().textSize === 'standard')
    await expect(page.getByRole('textbox', { name: 'What is happening' })).toHaveValue(expected);
  else await expect(page.getByTestId('enlarged-caption')).toHaveText(expected);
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
