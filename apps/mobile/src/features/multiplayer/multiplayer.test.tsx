import { getQuestions } from '@orbitling/content';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestMatch } from '../../../test/support/game-network';
import {
  joinShownLobby,
  joinWithCode,
  runExternalAction,
  startOtherHost,
} from '../../../test/support/multiplayer-steps';
import {
  advanceTime,
  openRoute,
  passParentGate,
  pressButton,
  renderApp,
  setAppState,
} from '../../../test/support/render-app';
import { PREVIEW_DURATION_MS } from './multiplayer.constants';

const HOST_GAME = { route: 'HostGame', params: { topic: 'planets', questionCount: 2 } };
const ONE_DEVICE_GAME = {
  route: 'OneDeviceGame',
  params: {
    ...HOST_GAME.params,
    entrants: [
      { id: 'mia', name: 'Mia', avatarId: 0, isProfile: true },
      { id: 'guest', name: 'Grandpa', avatarId: 3, isProfile: false },
    ],
  },
};

describe('host', () => {
  async function openLobbyWithPlayer() {
    const app = await renderApp(HOST_GAME);
    return { app, kenji: await joinShownLobby('Kenji') };
  }

  async function playQuestion(player, startButtonName) {
    await pressButton(startButtonName);
    await advanceTime(PREVIEW_DURATION_MS);
    await runExternalAction(() => player.session.submitAnswer(0));
  }

  async function playToPodium(player) {
    await playQuestion(player, 'Start the game');
    await pressButton('Show the leaderboard');
    await playQuestion(player, 'Next question');
    await pressButton('Show the podium');
  }

  test('a finished game counts as hosted and earns no XP', async () => {
    const { app, kenji } = await openLobbyWithPlayer();

    await playToPodium(kenji);

    expect(app.getSavedProgress()).toMatchObject({ xp: 0, counters: { gamesHosted: 1, gamesJoined: 0 } });
  });

  test('"Play again" returns to the lobby with the same players', async () => {
    const { kenji } = await openLobbyWithPlayer();
    await playToPodium(kenji);

    await pressButton('Play again');

    expect(screen.getByRole('button', { name: 'Remove Kenji' })).toBeOnTheScreen();
    expect(kenji.getState().snapshot.phase).toBe('lobby');
  });

  test('a device that cannot listen on any port offers a retry', async () => {
    const { services } = await renderApp({ ...HOST_GAME, options: { sockets: 'listen-failing' } });
    services.options.setState({ sockets: 'working' });

    await pressButton('Try again');

    expect(screen.getByTestId('join-code')).toBeOnTheScreen();
  });

  test('a removed player is told so', async () => {
    const { kenji } = await openLobbyWithPlayer();

    await pressButton('Remove Kenji');
    await pressButton('Remove');

    expect(kenji.getState().problem).toBe('removed');
  });

  test('the screen stays awake until the game ends', async () => {
    const { app } = await openLobbyWithPlayer();
    expect(app.services.keepAwake.isScreenAwake()).toBe(true);

    await pressButton('Close');
    await pressButton('End the game');

    expect(app.services.keepAwake.isScreenAwake()).toBe(false);
  });

  test('players can join after a return from the background', async () => {
    await renderApp(HOST_GAME);
    await setAppState('background');
    await setAppState('active');

    await joinShownLobby('Kenji');

    expect(screen.getByText('Kenji')).toBeOnTheScreen();
  });

  test('a device without Wi-Fi can host as the hotspot', async () => {
    await renderApp({ ...HOST_GAME, options: { network: 'hotspot' } });

    await pressButton('This device is the hotspot');
    await joinShownLobby('Kenji');

    expect(screen.getByText('Kenji')).toBeOnTheScreen();
  });
});

describe('join', () => {
  const GUEST_JOIN = { scenario: 'empty', route: 'JoinGame' };

  async function joinAtFirstQuestion(match) {
    const host = await startOtherHost(match);
    const app = await renderApp({ route: 'JoinGame' });
    await joinWithCode(host.invitation.code);
    await runExternalAction(() => host.advanceTo('question'));
    return { host, app };
  }

  test('a code with a bad checksum opens no connection', async () => {
    const { services } = await renderApp({ route: 'JoinGame' });
    const connect = jest.spyOn(services.tcpTransport, 'connect');

    await joinWithCode('2C7-9M5R');

    expect(connect).not.toHaveBeenCalled();
  });

  test('a question with pictures of a later release shows its text', async () => {
    const match = createTestMatch();
    Object.assign(match.questions[0], {
      imageAsset: 'later/picture',
      choiceImageAssets: Array(4).fill('later/choice'),
    });

    await joinAtFirstQuestion(match);

    expect(screen.getByRole('button', { name: 'Mercury' })).toBeOnTheScreen();
  });

  test('an app that is killed at question 3 returns to the same slot and score', async () => {
    const { host, app } = await joinAtFirstQuestion();
    await pressButton('Mercury');
    await runExternalAction(() => host.advanceTo('question'));
    await runExternalAction(() => host.advanceTo('question'));
    // A killed app sends no `end` message.
    app.services.options.setState({ sockets: 'isolated' });
    const { services } = await app.restart();
    services.options.setState({ sockets: 'working' });

    await openRoute('JoinGame');
    await pressButton(/^Back to your game/);

    expect(screen.getByText('Prompt 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mia, 1,000 points')).toBeOnTheScreen();
  });

  test('a silent host gives "Reconnecting" and then "Host left" within 10 s', async () => {
    const { host } = await joinAtFirstQuestion();
    host.device.conditions.isBlocked = true;

    await advanceTime(5000);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText('Host left')).toBeOnTheScreen();
  });

  test('a win counts as joined and won', async () => {
    const { host, app } = await joinAtFirstQuestion(createTestMatch(1));
    await pressButton('Mercury');

    await runExternalAction(() => host.advanceTo('podium'));

    expect(app.getSavedProgress().counters).toMatchObject({ gamesJoined: 1, gamesWon: 1 });
  });

  test('an unreachable host suggests a hotspot and the one-device game', async () => {
    const host = await startOtherHost();
    await renderApp({ route: 'JoinGame', options: { sockets: 'isolated' } });

    await joinWithCode(host.invitation.code);
    await advanceTime(8000);

    expect(screen.getByText(/hotspot/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play on one device' })).toBeOnTheScreen();
  });

  test('a denied camera offers typing the code', async () => {
    await renderApp({ ...GUEST_JOIN, options: { camera: 'denied' } });

    await pressButton(/^Scan the QR code/);

    expect(screen.getByRole('button', { name: 'Type the code' })).toBeOnTheScreen();
  });

  test('a denied local network links to the system settings', async () => {
    const { services } = await renderApp({ ...GUEST_JOIN, options: { localNetwork: 'denied' } });

    await pressButton('Open settings');
    await passParentGate();

    expect(services.systemLinks.openedTargets).toEqual(['settings']);
  });

  test('the local-network permission is read again on return to the foreground', async () => {
    const { services } = await renderApp({ ...GUEST_JOIN, options: { localNetwork: 'denied' } });

    services.options.setState({ localNetwork: 'granted' });
    await setAppState('active');

    expect(screen.getByLabelText('Join code')).toBeOnTheScreen();
  });
});

describe('one device', () => {
  async function playTurn(isCorrect, nextButtonName) {
    await pressButton('Ready');
    const shownPrompt = screen.getByTestId('question-prompt').props.children;
    const { choices, correctIndex } = getQuestions('planets').find(({ prompt }) => prompt === shownPrompt);
    await pressButton(choices.at(isCorrect ? correctIndex : correctIndex - 1));
    await pressButton(nextButtonName);
  }

  test('the game can start once a second player is added', async () => {
    await renderApp({ route: 'OneDeviceSetup' });
    expect(screen.getByRole('button', { name: 'Add at least 2 players' })).toBeDisabled();

    await pressButton('Add');
    fireEvent.changeText(screen.getByLabelText('Player or team name'), 'Team Comet');
    await pressButton('Add to the game');
    await pressButton('Start the game');

    expect(screen.getByText('Round 1 of 3')).toBeOnTheScreen();
  });

  test('a turn ends after 20 s', async () => {
    await renderApp(ONE_DEVICE_GAME);
    await pressButton('Ready');

    await advanceTime(20_000);

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  });

  test("a profile's win counts toward its achievements", async () => {
    const app = await renderApp(ONE_DEVICE_GAME);

    await playTurn(true, 'Next player');
    await playTurn(false, 'Show the leaderboard');
    await pressButton('Next round');
    await playTurn(true, 'Next player');
    await playTurn(true, 'Show the podium');

    expect(app.getSavedProgress().achievements).toHaveProperty('game-champion');
  });
});
