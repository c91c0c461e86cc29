import type { Page } from '@playwright/test';
import { getButton, openApp, pressButton, type Launch } from './app';
import { getShownQuestion } from './learning-steps';

export const HOST_GAME = { route: 'HostGame', params: { topic: 'planets', questionCount: 5 } };

/** Opens another tab, which acts as another phone on the same Wi-Fi. */
export async function openDevice(page: Page, device: string, launch: Launch): Promise<Page> {
  const devicePage = await page.context().newPage();
  await devicePage.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(devicePage, { device, seed: device, ...launch });
  return devicePage;
}

export function getJoinCode(hostPage: Page): Promise<string> {
  return hostPage.getByTestId('join-code').innerText();
}

export async function joinWithCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Join code' }).fill(code);
  await pressButton(page, 'Join');
}

/** Presses each of `labels` in the dev menu, and closes the menu. */
export async function pressMenuButtons(page: Page, labels: string[]): Promise<void> {
  await page.keyboard.press('F2');
  for (const label of labels) await pressButton(page, label);
  await pressButton(page, 'Back to the app');
}

export function addSimulatedPlayers(page: Page, count: number): Promise<void> {
  return pressMenuButtons(page, Array(count).fill('Add a simulated player'));
}

export async function pressAnswer(page: Page, isCorrect: boolean): Promise<void> {
  const { choices, correctIndex } = await getShownQuestion(page);
  await getButton(page, choices[(correctIndex + Number(!isCorrect)) % choices.length] ?? '').click();
}
