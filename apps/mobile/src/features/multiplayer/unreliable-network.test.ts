// Every layer below the screens, on the simulated network.
import { createLan } from '../../../dev/lan/lan';
import { createLanDevice } from '../../../dev/lan/lan-device';
import { startPlayer } from '../../../dev/lan/simulated-devices';
import { joinFromNewDevice, startHost } from '../../../test/support/game-network';
import { formatQrText, parseQrText } from './protocol/invitation.rules';

let lan;

beforeEach(() => {
  jest.useFakeTimers();
  lan = createLan();
});
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function joinWithCode(host, name = 'Mia', conditions) {
  const player = joinFromNewDevice(lan, { code: host.invitation.code, endpoint: null }, name, conditions);
  await advanceTime(500);
  return player;
}

async function startGame() {
  const host = await startHost(createLanDevice(lan));
  const mia = await joinWithCode(host);
  const kenji = await joinWithCode(host, 'Kenji');
  host.advanceTo('question');
  await advanceTime(0);
  return { host, mia, kenji };
}

describe('finding the host', () => {
  test('the code joins when discovery never resolves', async () => {
    const host = await startHost(createLanDevice(lan));

    const mia = await joinWithCode(host, 'Mia', { isMulticastBlocked: true });

    expect(mia.getState().connection).toBe('open');
  });

  test('the QR code joins when discovery never resolves and the game port is in use', async () => {
    const host = await startHost(createLanDevice(lan, { isPortInUse: true }));

    const mia = joinFromNewDevice(lan, parseQrText(formatQrText(host.invitation)), 'Mia', { isMulticastBlocked: true });
    await advanceTime(0);

    expect(mia.getState().connection).toBe('open');
  });

  test('discovery finds a host whose address reads 0.0.0.0', async () => {
    const host = await startHost({ ...createLanDevice(lan), networkInfo: { getIpAddress: async () => '0.0.0.0' } });

    const mia = await joinWithCode(host);

    expect(mia.getState().connection).toBe('open');
  });

  test('discovery tells apart two hosts that cannot bind the game port', async () => {
    const createHostDevice = (randomValue) => ({
      ...createLanDevice(lan, { isPortInUse: true }),
      randomSource: { random: () => randomValue },
    });
    const hosts = [await startHost(createHostDevice(0)), await startHost(createHostDevice(0.5))];

    await joinWithCode(hosts[0]);

    expect(hosts.map((host) => host.getPlayers().length)).toEqual([1, 0]);
  });

  test('a network that isolates its clients is reported after 8 s', async () => {
    const host = await startHost(createLanDevice(lan));
    const mia = await joinWithCode(host, 'Mia', { isBlocked: true });

    await advanceTime(7500);

    expect(mia.getState().problem).toBe('unreachable');
  });

  test('the code still joins after the host listens again on another port', async () => {
    const host = await startHost(createLanDevice(lan));
    host.stopListening();
    host.device.conditions.isPortInUse = true;
    host.server.startListening();

    const mia = await joinWithCode(host);
    await advanceTime(3000);

    expect(mia.getState().connection).toBe('open');
  });
});

describe('a player who drops', () => {
  test('a silent drop is marked away within 10 s', async () => {
    const { host, mia } = await startGame();

    mia.device.conditions.isBlocked = true;
    await advanceTime(10_000);

    expect(host.getPlayers()).toMatchObject([
      { name: 'Mia', isAway: true },
      { name: 'Kenji', isAway: false },
    ]);
  });

  test('an answer given during an outage counts after the rejoin', async () => {
    const { host, mia } = await startGame();
    mia.device.conditions.isBlocked = true;
    mia.session.submitAnswer(0);

    mia.device.conditions.isBlocked = false;
    await advanceTime(20_000);

    expect(host.getPlayers()[0]).toMatchObject({ isAway: false, points: [875] });
  });

  test('a restart at question 3 returns to the same slot and score', async () => {
    const { host, mia } = await startGame();
    mia.session.submitAnswer(0);
    await advanceTime(0);
    host.advanceTo('question');
    host.advanceTo('question');
    mia.device.conditions.isBlocked = true;

    const restartedSession = startPlayer(createLanDevice(lan), mia.ticket);
    await advanceTime(10_000);

    expect(restartedSession.state.getState().snapshot).toMatchObject({
      questionIndex: 2,
      standings: [{ id: mia.ticket.playerId, name: 'Mia', score: 1000, isAway: false }, { name: 'Kenji' }],
    });
  });
});

describe('a host who drops', () => {
  test('a silent host is reported within 10 s', async () => {
    const { host, mia } = await startGame();

    host.device.conditions.isBlocked = true;
    await advanceTime(10_000);

    expect(mia.getState().problem).toBe('host-silent');
  });

  test('the players return when the host is back after a minute', async () => {
    const { host, mia } = await startGame();
    host.device.conditions.isBlocked = true;
    await advanceTime(60_000);

    host.device.conditions.isBlocked = false;
    await advanceTime(4000);

    expect(mia.getState()).toMatchObject({ connection: 'open', problem: null });
  });

  test('ending the game tells the players at once', async () => {
    const { host, mia } = await startGame();

    host.session.endGame();
    await advanceTime(0);

    expect(mia.getState().problem).toBe('host-left');
  });

  test('no timer is left after the host and the players close at the same moment', async () => {
    const { host, mia, kenji } = await startGame();

    mia.session.leaveGame();
    host.session.endGame();
    host.stopListening();
    kenji.session.leaveGame();
    await advanceTime(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
