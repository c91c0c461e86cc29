import { screen } from '@testing-library/react-native';
import { createJoinCode } from '../../src/features/multiplayer/protocol/join-code.rules';
import { joinShownLobby, joinWithCode, startOtherHost } from '../support/multiplayer-steps';
import { pressButton, renderApp } from '../support/render-app';

test("device A's lobby shows device B after B types the code", async () => {
  await renderApp({ route: 'Multiplayer' });
  await pressButton(/^Host a game/);
  await pressButton('Invite players');

  await joinShownLobby('Kenji');

  expect(screen.getByText('Kenji')).toBeOnTheScreen();
});

test("typing the code on device B adds its profile to device A's lobby", async () => {
  const host = await startOtherHost();
  await renderApp({ route: 'JoinGame' });

  await joinWithCode(host.invitation.code);

  expect(screen.getByText("You're in")).toBeOnTheScreen();
  expect(host.getPlayers()).toMatchObject([{ name: 'Mia' }]);
});

test('a mistyped code shows "Game not found"', async () => {
  await renderApp({ route: 'JoinGame' });

  await joinWithCode('222-2223');

  expect(screen.getByText('Game not found')).toBeOnTheScreen();
});

test('the code of an earlier game on device A shows "Game not found"', async () => {
  const { invitation } = await startOtherHost();
  const codes = [0, 0.5].map((randomValue) => createJoinCode(invitation.endpoint, () => randomValue));
  await renderApp({ route: 'JoinGame' });

  await joinWithCode(codes.find((code) => code !== invitation.code));

  expect(screen.getByText('Game not found')).toBeOnTheScreen();
});
