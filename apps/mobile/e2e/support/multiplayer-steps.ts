import type { Page } from '@playwright/test';
import { PREVIEW_DURATION_MS } from '../../src/features/multiplayer/multiplayer.constants';
import { getButton, openApp, pressButton, type Launch } from './app';
import { getShownQuestion } from './learning-steps';

export const HOST_GAME = { route: 'HostGame', params: { topic: 'planets', questionCount: 5 } };

/** Longer than a transition and than a `DoubleTapGuard`. */
export const SETTLE_DURATION_MS = 400;
/** `pauseAt` rejects a time that has passed when the call arrives. */
const PAUSE_OFFSET_MS = 10 * 60 * 1000;

/** Opens another tab, which acts as another phone on the same Wi-Fi. */
export async function openDevice(page: Page, device: string, launch: Launch): Promise<Page> {
  const devicePage = await page.context().newPage();
  await devicePage.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(devicePage, { device, seed: device, ...launch });
  return devicePage;
}

/** Stops the timers of every tab, so that no deadline or heartbeat depends on the machine's speed. Open the tabs first. */
export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
}

/** Presses a button that has just mounted. The clock must be paused. */
export async function pressNewButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).waitFor();
  await page.clock.fastForward(SETTLE_DURATION_MS);
  await pressButton(page, name);
}

/** Opens the next question from the lobby or the leaderboard. The clock must be paused. */
export async function openNextQuestion(hostPage: Page): Promise<void> {
  await pressNewButton(hostPage, /^(Start the game|Next question)$/);
  await hostPage.clock.fastForward(PREVIEW_DURATION_MS);
}

/** With large text the code has two lines. */
export async function getJoinCode(hostPage: Page): Promise<string> {
  return (await hostPage.getByTestId('join-code').innerText()).replace('\n', '');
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
