import { act, fireEvent, screen } from '@testing-library/react-native';
import { APP_LAN } from '../../dev/lan/app-interface';
import { createLanDevice } from '../../dev/lan/lan-device';
import { parseJoinCode } from '../../src/features/multiplayer/protocol/join-code.rules';
import { joinFromNewDevice, startHost } from './game-network';
import { advanceTime, pressButton } from './render-app';

/** Another device on the app's Wi-Fi hosts a game. */
export function startOtherHost(match) {
  return startHost(createLanDevice(APP_LAN), match);
}

/** Another device types the code that the app's lobby shows. */
export async function joinShownLobby(name) {
  const code = parseJoinCode(screen.getByTestId('join-code').props.children);
  const player = joinFromNewDevice(APP_LAN, { code, endpoint: null }, name);
  await advanceTime(500);
  return player;
}

export async function joinWithCode(code) {
  fireEvent.changeText(screen.getByLabelText('Join code'), code);
  await pressButton('Join');
}

/** Runs `action` outside the app and waits until its packets have arrived. */
export async function runExternalAction(action) {
  await act(async () => action());
  await advanceTime(0);
}
