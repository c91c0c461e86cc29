import { expect } from '@playwright/test';
import { PREVIEW_DURATION_MS } from '../../src/features/multiplayer/multiplayer.constants';
import { getButton, openApp, pressButton, test } from '../support/app';
import { getJoinCode, HOST_GAME, joinWithCode, openDevice, pressAnswer } from '../support/multiplayer-steps';

test('a host, a profile that types the code and a guest who scans it play to the podium', async ({
  page: mia,
  context,
}) => {
  await context.clock.install();
  await mia.emulateMedia({ reducedMotion: 'reduce' });
  const [host, guest] = await Promise.all([
    openDevice(mia, 'host', HOST_GAME),
    openDevice(mia, 'guest', { scenario: 'empty', camera: 'granted' }),
    openApp(mia, { route: 'JoinGame' }),
  ]);

  await joinWithCode(mia, await getJoinCode(host));
  await pressButton(guest, 'Join a game');
  await pressButton(guest, 'Scan the QR code');
  await guest.keyboard.press('F2');
  await pressButton(guest, 'Show its QR code to the camera');
  await guest.getByRole('textbox', { name: 'Nickname' }).fill('Grandpa');
  await pressButton(guest, 'Join');
  await expect(host.getByText('2 of 8')).toBeVisible();

  await pressButton(host, 'Start the game');
  for (let index = 0; index < HOST_GAME.params.questionCount; index += 1) {
    if (index > 0) {
      await pressButton(host, 'Show the leaderboard');
      await pressButton(host, 'Next question');
    }
    await context.clock.fastForward(PREVIEW_DURATION_MS);
    await Promise.all([pressAnswer(mia, true), pressAnswer(guest, false)]);
    await expect(mia.getByText('1st place')).toBeVisible();
    await expect(guest.getByText('2nd place')).toBeVisible();
  }
  await pressButton(host, 'Show the podium');

  for (const device of [host, mia, guest]) await expect(device.getByText('Mia wins!')).toBeVisible();
  await expect(getButton(mia, 'See your new badge')).toBeVisible();
});
