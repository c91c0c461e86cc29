import { expect } from '@playwright/test';
import { getButton, openApp, pressButton, test } from '../support/app';
import {
  getJoinCode,
  joinWithCode,
  openDevice,
  openNextQuestion,
  pauseClock,
  pressNewButton,
  pressAnswer,
} from '../support/multiplayer-steps';

test('a host, a profile that types the code and a guest who scans it play to the podium', async ({ page: mia }) => {
  test.slow(true, 'It starts the app in three tabs');
  await mia.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(mia, { route: 'JoinGame' });
  const host = await openDevice(mia, 'host', { route: 'HostGame', params: { topic: 'planets', questionCount: 2 } });
  const guest = await openDevice(mia, 'guest', { scenario: 'empty', camera: 'granted' });
  const code = await getJoinCode(host);
  await pressButton(guest, 'Join a game');
  await pressButton(guest, 'Scan the QR code');
  await guest.keyboard.press('F2');
  await pressButton(guest, 'Show its QR code to the camera');
  await guest.getByRole('textbox', { name: 'Nickname' }).fill('Grandpa');

  await pauseClock(host);
  await joinWithCode(mia, code);
  await pressButton(guest, 'Join');
  await expect(host.getByText('2 of 8')).toBeVisible();

  for (const buttonName of ['Show the leaderboard', 'Show the podium']) {
    await openNextQuestion(host);
    await Promise.all([pressAnswer(mia, true), pressAnswer(guest, false)]);
    await expect(mia.getByText('+1,000 points', { exact: true })).toBeVisible();
    await expect(guest.getByText('2nd place')).toBeVisible();
    await pressNewButton(host, buttonName);
  }

  for (const device of [host, mia, guest]) await expect(device.getByText('Mia wins!')).toBeVisible();
  await expect(getButton(mia, 'See your new badge')).toBeVisible();
});

test('a double tap on "Ready" does not answer the question', async ({ page }) => {
  const entrants = ['Mia', 'Kenji'].map((name) => ({ id: name, name, avatarId: 0, isProfile: false }));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { route: 'OneDeviceGame', params: { topic: 'planets', questionCount: 2, entrants } });
  await getButton(page, 'Ready').waitFor();
  await pauseClock(page);

  // The button's center lies in the gap between two answers.
  await getButton(page, 'Ready').dblclick({ position: { x: 40, y: 20 } });

  await expect(page.getByRole('timer')).toBeVisible();
});
