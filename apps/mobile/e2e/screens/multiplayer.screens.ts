import type { Page } from '@playwright/test';
import { ANSWER_WINDOW_MS, PREVIEW_DURATION_MS } from '../../src/features/multiplayer/multiplayer.constants';
import { getButton, pressButton, setFakeOption } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { getShownQuestion } from '../support/learning-steps';
import {
  addSimulatedPlayers,
  getJoinCode,
  HOST_GAME,
  joinWithCode,
  openDevice,
  openNextQuestion,
  pauseClock,
  pressNewButton,
  pressAnswer,
  pressMenuButtons,
  SETTLE_DURATION_MS,
} from '../support/multiplayer-steps';

const JOIN_GAME = { route: 'JoinGame' };
const ENTRANTS = ['Mia', 'Maximiliana Featherstone', 'W'.repeat(24), 'Team Comet'].map((name, index) => ({
  id: name,
  name,
  avatarId: index,
  isProfile: false,
}));
/** A silent connection closes within this time. */
const HEARTBEAT_TIMEOUT_MS = 5000;

/** Images and axe wait for timers, so a paused clock advances in 1 ms steps until the screenshot is saved. */
async function saveWhilePaused(page: Page, name: string): Promise<void> {
  await page.clock.runFor(SETTLE_DURATION_MS);
  const saving = saveScreenshot(page, `multiplayer-${name}`).then(() => true);
  while (!(await Promise.race([saving, page.waitForTimeout(100)]))) await page.clock.runFor(1);
}

async function waitForText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

async function saveWhenShown(page: Page, text: string, name: string): Promise<void> {
  await waitForText(page, text);
  await saveWhilePaused(page, name);
}

async function disconnectNewestPlayer(hostPage: Page): Promise<void> {
  await pressMenuButtons(hostPage, ["Toggle the newest player's Wi-Fi"]);
  await hostPage.clock.runFor(HEARTBEAT_TIMEOUT_MS);
}

captureScreen('multiplayer-host-setup', { route: 'Multiplayer' }, async (page) => {
  await waitForText(page, 'Host a game');
  await saveScreenshot(page, 'multiplayer-hub');
  await pressButton(page, 'Host a game');
});

captureScreen(
  'multiplayer-network-denied',
  { ...JOIN_GAME, network: 'hotspot', localNetwork: 'denied' },
  async (page) => {
    await waitForText(page, 'No Wi-Fi');
    await saveScreenshot(page, 'multiplayer-no-wifi');
    await pressButton(page, 'This device is the hotspot');
  },
);

captureScreen('multiplayer-hosting-failed', { ...HOST_GAME, sockets: 'listen-failing' });

captureScreen('multiplayer-host-leave', HOST_GAME, async (page) => {
  await waitForText(page, 'Waiting for players');
  await saveScreenshot(page, 'multiplayer-host-lobby-empty');
  await pressButton(page, 'Change the quiz');
  await saveScreenshot(page, 'multiplayer-host-settings');
  await pressButton(page, 'Done');
  await pauseClock(page);
  await addSimulatedPlayers(page, 7);
  await disconnectNewestPlayer(page);
  await pressButton(page, 'Remove Omar');
  await saveWhilePaused(page, 'host-remove');
  await pressButton(page, 'Keep player');
  await saveWhenShown(page, 'Away', 'host-lobby');
  await pressButton(page, 'Start the game');
  await saveWhilePaused(page, 'host-preview');
  await page.clock.runFor(PREVIEW_DURATION_MS + 4000);
  await saveWhenShown(page, 'answered', 'host-question');
  await page.clock.runFor(4000);
  await saveWhenShown(page, 'Correct answer', 'host-reveal');
  await pressNewButton(page, 'Show the leaderboard');
  await saveWhilePaused(page, 'host-leaderboard');
  await page.clock.resume();
  await pressButton(page, 'Close');
});

captureScreen('multiplayer-podium', HOST_GAME, async (page) => {
  await waitForText(page, 'Waiting for players');
  await pauseClock(page);
  await addSimulatedPlayers(page, 5);
  for (let questionIndex = 0; questionIndex < HOST_GAME.params.questionCount; questionIndex += 1) {
    if (questionIndex === 2) await disconnectNewestPlayer(page);
    await openNextQuestion(page);
    await page.clock.runFor(ANSWER_WINDOW_MS / 2);
    await pressNewButton(page, /^Show the \w+$/);
  }
  await page.clock.resume();
});

captureScreen('multiplayer-unreachable', { ...JOIN_GAME, camera: 'denied' }, async (page) => {
  await waitForText(page, 'Nickname');
  await saveScreenshot(page, 'multiplayer-join');
  await pressButton(page, 'Join');
  await saveScreenshot(page, 'multiplayer-code-missing');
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
  await saveScreenshot(page, 'multiplayer-code-typed');

  await page.keyboard.press('F2');
  await pressButton(page, 'Host with another version');
  const gameLabel = await page.getByText(/^Game \w{3}-\w{4}$/).innerText();
  await pressButton(page, 'Back to the app');
  await joinWithCode(page, gameLabel.replace('Game ', ''));
  await waitForText(page, 'Time for an update');
  await saveScreenshot(page, 'multiplayer-version-mismatch');
  await pressButton(page, 'Join another game');
  await pauseClock(page);
  await joinWithCode(page, '222-2222');
  await saveWhilePaused(page, 'searching');
  await page.clock.runFor(10_000);
  await page.clock.resume();
  await page.getByText('Game not found').waitFor();
});

captureScreen('multiplayer-already-started', JOIN_GAME, async (page) => {
  const host = await openDevice(page, 'host', HOST_GAME);
  const code = await getJoinCode(host);
  await pauseClock(page);
  await joinWithCode(page, code);
  await pressButton(host, 'Remove Mia');
  await pressNewButton(host, 'Remove');
  await saveWhenShown(page, 'The host removed you', 'removed');
  await addSimulatedPlayers(host, 8);
  await pressButton(page, 'Join another game');
  await pressNewButton(page, 'Join');
  await saveWhenShown(page, 'This game is full', 'lobby-full');
  await pressButton(host, 'Start the game');
  await pressButton(page, 'Try again');
  await waitForText(page, 'This game has started');
  await page.clock.resume();
});

captureScreen('multiplayer-rejoin', JOIN_GAME, async (page) => {
  const host = await openDevice(page, 'host', { ...HOST_GAME, params: { topic: 'planets', questionCount: 3 } });
  const code = await getJoinCode(host);
  await pauseClock(page);
  await joinWithCode(page, code);
  await addSimulatedPlayers(host, 4);
  await saveWhenShown(page, 'Omar', 'player-lobby');

  await openNextQuestion(host);
  await getShownQuestion(page);
  await saveWhilePaused(page, 'player-question');
  await pressAnswer(page, true);
  await waitForText(host, '1/5');
  await saveWhilePaused(page, 'player-answered');
  await page.clock.fastForward(ANSWER_WINDOW_MS / 2);
  await saveWhenShown(page, 'You got it!', 'player-correct');
  await pressNewButton(host, 'Show the leaderboard');

  await openNextQuestion(host);
  await pressAnswer(page, false);
  await page.clock.fastForward(ANSWER_WINDOW_MS / 2);
  await saveWhenShown(page, 'No points this time', 'player-wrong');
  await pressNewButton(host, 'Show the leaderboard');

  await openNextQuestion(host);
  await page.clock.fastForward(ANSWER_WINDOW_MS);
  await saveWhenShown(page, "Time's up", 'player-late');
  await pressNewButton(host, 'Show the podium');
  await saveWhenShown(page, 'See your new badge', 'player-podium');

  await pressNewButton(host, 'Play again');
  await openNextQuestion(host);
  await getShownQuestion(page);
  await host.close();
  await page.clock.runFor(HEARTBEAT_TIMEOUT_MS);
  await saveWhenShown(page, 'Reconnecting', 'reconnecting');
  await page.clock.runFor(HEARTBEAT_TIMEOUT_MS);
  await saveWhenShown(page, 'Host left', 'host-left');
  await pressButton(page, 'Join another game');
  await page.clock.resume();
});

captureScreen('multiplayer-one-device-setup', { scenario: 'week', route: 'OneDeviceSetup' }, async (page) => {
  await pressButton(page, 'Add');
  await saveScreenshot(page, 'multiplayer-one-device-add');
  await pressButton(page, 'Kenji');
});

captureScreen(
  'multiplayer-podium-long-names',
  { route: 'OneDeviceGame', params: { topic: 'planets', questionCount: 2, entrants: ENTRANTS } },
  async (page) => {
    await getButton(page, 'Ready').click({ trial: true });
    await saveScreenshot(page, 'multiplayer-one-device-handover');
    await pauseClock(page);
    let hasSavedPictureQuestion = false;
    for (const [turnIndex, isCorrect] of [false, true, true, true, true, true, false, false].entries()) {
      if (turnIndex === ENTRANTS.length) await pressNewButton(page, 'Next round');
      await pressNewButton(page, 'Ready');
      if (!hasSavedPictureQuestion && (await getShownQuestion(page)).choiceImageAssets) {
        await saveWhilePaused(page, 'picture-question');
        hasSavedPictureQuestion = true;
      }
      if (turnIndex === ENTRANTS.length) await saveWhilePaused(page, 'long-question');
      await page.clock.fastForward(1000 * (turnIndex + 1));
      await pressAnswer(page, isCorrect);
      if (turnIndex === 1) await saveWhilePaused(page, 'one-device-reveal');
      await pressNewButton(page, /^(Next player|Show the \w+)$/);
    }
    await page.clock.resume();
  },
);
