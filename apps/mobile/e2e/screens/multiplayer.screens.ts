import { expect, type Page } from '@playwright/test';
import { getButton, pressButton, setFakeOption } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { getShownQuestion } from '../support/learning-steps';
import {
  addSimulatedPlayers,
  getJoinCode,
  HOST_GAME,
  joinWithCode,
  openDevice,
  pressAnswer,
  pressMenuButtons,
} from '../support/multiplayer-steps';

const JOIN_GAME = { route: 'JoinGame' };
const ENTRANTS = ['Mia', 'Kenji', 'Team Comet', 'Grandpa', 'W'.repeat(24)].map((name, index) => ({
  id: name,
  name,
  avatarId: index,
  isProfile: false,
}));

async function saveWhenShown(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text, { exact: true }).first().waitFor();
  await saveScreenshot(page, `multiplayer-${name}`);
}

captureScreen('multiplayer-host-setup', { route: 'Multiplayer' }, async (page) => {
  await saveWhenShown(page, 'Host a game', 'hub');
  await pressButton(page, 'Host a game');
});

captureScreen(
  'multiplayer-network-denied',
  { ...JOIN_GAME, network: 'hotspot', localNetwork: 'denied' },
  async (page) => {
    await saveWhenShown(page, 'No Wi-Fi', 'no-wifi');
    await pressButton(page, 'This device is the hotspot');
  },
);

captureScreen('multiplayer-hosting-failed', { ...HOST_GAME, sockets: 'listen-failing' });

captureScreen('multiplayer-host-leaderboard', HOST_GAME, async (page) => {
  await saveWhenShown(page, 'Waiting for players', 'host-lobby-empty');
  await pressButton(page, 'Change the quiz');
  await saveScreenshot(page, 'multiplayer-host-settings');
  await pressButton(page, 'Done');
  await addSimulatedPlayers(page, 7);
  await pressMenuButtons(page, ["Toggle the newest player's Wi-Fi"]);
  await pressButton(page, 'Remove Omar');
  await saveScreenshot(page, 'multiplayer-host-remove');
  await pressButton(page, 'Keep player');
  await saveWhenShown(page, 'Away', 'host-lobby');
  await pressButton(page, 'Start the game');
  await saveScreenshot(page, 'multiplayer-host-preview');
  await saveWhenShown(page, 'answered', 'host-question');
  await saveWhenShown(page, 'Correct answer', 'host-reveal');
  await pressButton(page, 'Show the leaderboard');
});

captureScreen('multiplayer-unreachable', { ...JOIN_GAME, camera: 'denied' }, async (page) => {
  await saveWhenShown(page, 'Nickname', 'join');
  await pressButton(page, 'Scan the QR code');
  await saveScreenshot(page, 'multiplayer-camera-denied');
  await pressButton(page, 'Type the code');
  await setFakeOption(page, 'camera', 'granted');
  await pressButton(page, 'Scan the QR code');
  await saveScreenshot(page, 'multiplayer-scanner');
  await pressButton(page, 'Close');
  await joinWithCode(page, '222-2223');
  await saveScreenshot(page, 'multiplayer-not-found');
  await pressButton(page, 'Check the code');

  await page.keyboard.press('F2');
  await pressButton(page, 'Host with another version');
  const gameLabel = await page.getByText(/^Game \w{3}-\w{4}$/).innerText();
  await pressButton(page, 'Back to the app');
  await joinWithCode(page, gameLabel.replace('Game ', ''));
  await saveWhenShown(page, 'Time for an update', 'version-mismatch');
  await pressButton(page, 'Join another game');
  await joinWithCode(page, '222-2222');
  await saveScreenshot(page, 'multiplayer-searching');
  await page.getByText('Game not found').waitFor();
});

captureScreen('multiplayer-already-started', JOIN_GAME, async (page) => {
  const host = await openDevice(page, 'host', HOST_GAME);
  await joinWithCode(page, await getJoinCode(host));
  await pressButton(host, 'Remove Mia');
  await pressButton(host, 'Remove');
  await saveWhenShown(page, 'The host removed you', 'removed');
  await addSimulatedPlayers(host, 8);
  await pressButton(page, 'Join another game');
  await pressButton(page, 'Join');
  await saveWhenShown(page, 'This game is full', 'lobby-full');
  await pressButton(host, 'Start the game');
  await pressButton(page, 'Try again');
  await page.getByText('This game has started').waitFor();
});

captureScreen('multiplayer-host-left', JOIN_GAME, async (page) => {
  const host = await openDevice(page, 'host', HOST_GAME);
  await joinWithCode(page, await getJoinCode(host));
  await addSimulatedPlayers(host, 4);
  await saveWhenShown(page, 'Omar', 'player-lobby');
  await pressButton(host, 'Start the game');
  await pressAnswer(page, true);
  await saveScreenshot(page, 'multiplayer-player-answered');
  await saveWhenShown(page, 'You got it!', 'player-correct');
  await pressButton(host, 'Show the leaderboard');
  await pressButton(host, 'Next question');
  await getShownQuestion(page);
  await saveScreenshot(page, 'multiplayer-player-question');
  await pressAnswer(page, false);
  await saveWhenShown(page, 'No points this time', 'player-wrong');
  await host.close();
  await saveWhenShown(page, 'Reconnecting', 'reconnecting');
  await page.getByText('Host left').waitFor();
});

captureScreen('multiplayer-one-device-setup', { scenario: 'week', route: 'OneDeviceSetup' }, async (page) => {
  await pressButton(page, 'Add');
  await saveScreenshot(page, 'multiplayer-one-device-add');
  await pressButton(page, 'Kenji');
});

captureScreen(
  'multiplayer-podium',
  { route: 'OneDeviceGame', params: { topic: 'planets', questionCount: 2, entrants: ENTRANTS } },
  async (page) => {
    await saveWhenShown(page, 'Ready', 'one-device-handover');
    let hasSavedPictureQuestion = false;
    for (let turnIndex = 0; turnIndex < 2 * ENTRANTS.length; turnIndex += 1) {
      if (turnIndex === ENTRANTS.length) await pressButton(page, 'Next round');
      await pressButton(page, 'Ready');
      if (!hasSavedPictureQuestion && (await getShownQuestion(page)).choiceImageAssets) {
        await saveScreenshot(page, 'multiplayer-picture-question');
        hasSavedPictureQuestion = true;
      }
      await pressAnswer(page, turnIndex < 8);
      if (turnIndex === ENTRANTS.length) await saveScreenshot(page, 'multiplayer-one-device-reveal');
      await pressButton(page, /^(Next player|Show the \w+)$/);
    }
    await expect(getButton(page, 'Play again')).toBeEnabled();
  },
);
