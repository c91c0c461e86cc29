// Real sockets on 127.0.0.1, with the `ws` package as an independent implementation of RFC 6455.
import { once } from 'node:events';
import net from 'node:net';
import WebSocket, { WebSocketServer } from 'ws';
import { createLoopbackDevice } from '../../../dev/lan/loopback-device';
import { issueTicket, startPlayer } from '../../../dev/lan/simulated-devices';
import { waitForState } from '../../../dev/lan/wait-for-state';
import { startHost } from '../../../test/support/game-network';
import { requestWebSocket } from './websocket/websocket.service';

let host;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  host = await startHost(createLoopbackDevice());
});

afterEach(() => {
  host.session.endGame();
  host.stopListening();
  jest.clearAllTimers();
});

async function openWsClient() {
  const client = new WebSocket(`ws://127.0.0.1:${host.device.getServerEndpoint().port}`);
  await once(client, 'open');
  return client;
}

async function joinWithWsClient({ playerId = 'ws-player', ...joinChanges } = {}) {
  const client = await openWsClient();
  const closing = once(client, 'close');
  const messages = [];
  let seq = 0;
  client.on('message', (data) => messages.push(JSON.parse(data)));
  const sendMessage = (type, payload, changes) =>
    client.send(JSON.stringify({ type, gameCode: host.invitation.code, playerId, payload, seq: seq++, ...changes }));

  async function waitForMessage(type) {
    while (messages.at(-1)?.type !== type) await once(client, 'message');
    return messages.at(-1);
  }

  sendMessage('join', { protocolVersion: 1, token: 'secret', name: '山田太郎', avatarId: 0, ...joinChanges });
  await Promise.race([once(client, 'message'), closing]);
  return { client, sendMessage, waitForMessage, getCloseCode: async () => (await closing)[0] };
}

async function joinWithOwnClient() {
  const device = createLoopbackDevice();
  const ticket = issueTicket(
    device,
    { ...host.invitation, endpoint: host.device.getServerEndpoint() },
    { name: 'Mia', avatarId: 0 },
  );
  const session = startPlayer(device, ticket);
  await waitForState(session.state, ({ connection }) => connection === 'open');
  return { session, playerId: ticket.playerId };
}

/** Returns the score that the player is told after a correct answer to the first question. */
async function playFirstQuestion({ session, playerId }) {
  host.advanceTo('question');
  await waitForState(session.state, ({ snapshot }) => snapshot.isOpen);
  session.submitAnswer(0);
  const { snapshot } = await waitForState(session.state, (state) => state.snapshot.phase === 'reveal');
  return snapshot.standings.find(({ id }) => id === playerId).score;
}

async function openRawSocket(text) {
  const socket = net.createConnection({ host: '127.0.0.1', port: host.device.getServerEndpoint().port });
  const response = socket.toArray().then((chunks) => chunks.join(''));
  await new Promise((resolve) => socket.write(text, resolve));
  return { readUntilClosed: () => response };
}

describe('the ws client against our server', () => {
  test('it plays a whole game', async () => {
    const { sendMessage, waitForMessage } = await joinWithWsClient();

    for (let questionIndex = 0; questionIndex < 5; questionIndex += 1) {
      host.advanceTo('question');
      await waitForMessage('question');
      sendMessage('answer', { matchId: 'match-1', questionIndex, choiceIndex: 0 });
      await waitForMessage('reveal');
    }
    host.advanceTo('podium');

    expect((await waitForMessage('end')).payload).toMatchObject({
      reason: 'finished',
      standings: [{ name: '山田太郎', score: 2000 }],
    });
  });

  test('its ping gets a pong with the same payload', async () => {
    const client = await openWsClient();

    client.ping('heartbeat');

    expect(String(await once(client, 'pong'))).toBe('heartbeat');
    client.close();
  });

  test('a join with another protocol version gets an end message with the reason', async () => {
    const { waitForMessage } = await joinWithWsClient({ protocolVersion: 2, name: { given: 'Mia' } });

    expect((await waitForMessage('end')).payload).toEqual({ reason: 'version-mismatch' });
  });

  test('a connection that sends no join is closed after 5 s', async () => {
    const client = await openWsClient();
    jest.advanceTimersByTime(2500);
    client.ping();
    await once(client, 'pong');

    jest.advanceTimersByTime(2500);

    expect((await once(client, 'close'))[0]).toBe(1008);
  });
});

describe('our client against the ws server', () => {
  async function connectToWsServer() {
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    await once(server, 'listening');
    const device = createLoopbackDevice();
    const endpoint = { address: '127.0.0.1', port: server.address().port };
    const [[peer], socket] = await Promise.all([
      once(server, 'connection'),
      device.tcpTransport.connect(endpoint).then((connection) => requestWebSocket(connection, endpoint, device)),
    ]);
    server.close();
    return { peer, socket };
  }

  test('a long text is echoed back in fragments', async () => {
    const { peer, socket } = await connectToWsServer();
    const text = 'Łucja 🚀 '.repeat(100);
    peer.on('message', (data) => {
      peer.send(data.subarray(0, 1), { binary: false, fin: false });
      peer.send(data.subarray(1), { binary: false });
    });

    socket.sendText(text);

    expect(await new Promise((onText) => socket.setListeners({ onText, onClose: () => {} }))).toBe(text);
    socket.close();
  });

  test('its close frame is a normal closure', async () => {
    const { peer, socket } = await connectToWsServer();

    socket.close();

    expect((await once(peer, 'close'))[0]).toBe(1000);
  });
});

describe('a faulty connection is closed and the game goes on', () => {
  const WRONG_ANSWER = { matchId: 'match-1', questionIndex: 0, choiceIndex: 3 };

  test.each([
    ['a message over 16 KiB', 1009, ({ client }) => client.send('a'.repeat(16_385))],
    ['a flood', 1008, ({ sendMessage }) => Array.from({ length: 200 }, () => sendMessage('answer', WRONG_ANSWER))],
    [
      "an answer with another player's id",
      1008,
      ({ sendMessage }, playerId) => sendMessage('answer', WRONG_ANSWER, { playerId }),
    ],
  ])('%s', async (_, expectedCloseCode, sendFault) => {
    const mia = await joinWithOwnClient();
    const faultyPlayer = await joinWithWsClient();

    sendFault(faultyPlayer, mia.playerId);

    expect(await faultyPlayer.getCloseCode()).toBe(expectedCloseCode);
    expect(await playFirstQuestion(mia)).toBe(1000);
  });

  test("a join with another player's id and the wrong token", async () => {
    const mia = await joinWithOwnClient();

    const faultyPlayer = await joinWithWsClient({ playerId: mia.playerId });

    expect(await faultyPlayer.getCloseCode()).toBe(1008);
    expect(await playFirstQuestion(mia)).toBe(1000);
  });

  test('a handshake that never ends', async () => {
    const socket = await openRawSocket('GET / HTTP/1.1\r\n');
    // The server accepts in order, so it has accepted `socket` once a later connection is open.
    (await openWsClient()).close();
    jest.advanceTimersByTime(3000);
    const mia = await joinWithOwnClient();

    jest.advanceTimersByTime(2000);

    expect(await socket.readUntilClosed()).toBe('');
    expect(await playFirstQuestion(mia)).toBe(1000);
  });

  test.each([
    ['a handshake over 4 KiB', `GET /${'a'.repeat(4096)}`, /^$/],
    ['a plain HTTP request', 'GET / HTTP/1.1\r\nHost: 127.0.0.1\r\n\r\n', /^HTTP\/1\.1 400/],
  ])('%s', async (_, request, expectedResponse) => {
    const mia = await joinWithOwnClient();

    const socket = await openRawSocket(request);

    expect(await socket.readUntilClosed()).toMatch(expectedResponse);
    expect(await playFirstQuestion(mia)).toBe(1000);
  });
});
