import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { openApp, pressButton, test } from '../support/app';
import { takeExam, turnToLastPage } from '../support/learning-steps';

const PNG_WIDTH_OFFSET = 16;

test('a new learner reads the first course, passes its exam and saves the certificate', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await pressButton(page, 'Create a profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mia');
  await pressButton(page, "Let's go");
  for (const lessonTitle of ['Planet Earth', 'Day, night and seasons', 'A tour of the Solar System']) {
    await pressButton(page, lessonTitle);
    await turnToLastPage(page);
    await pressButton(page, 'Mark read');
  }
  await pressButton(page, 'Final exam');
  await takeExam(page, 18);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');
  await pressButton(page, 'Allow');

  const image = readFileSync(await (await download).path());
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThanOrEqual(2000);
});

test('a profile survives a reload', async ({ page }) => {
  await openApp(page, { route: 'ProfileEditor', params: { profileId: 'mia' } });
  await page.getByRole('textbox', { name: 'Name' }).fill('Amelia');
  await pressButton(page, 'Save');

  await page.reload();

  await expect(page.getByText('Hi, Amelia!')).toBeVisible();
});

test('a swipe turns a lesson page', async ({ page }) => {
  await openApp(page, { route: 'Lesson', params: { lessonId: 'planet-earth' } });
  await page.getByRole('progressbar', { name: /^Page 1 of/ }).waitFor();

  await page.mouse.move(320, 260);
  await page.mouse.down();
  await page.mouse.move(80, 260, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('progressbar', { name: /^Page 2 of/ })).toBeVisible();
});
