import { createLan } from '../../dev/lan/lan';
import { createLanDevice } from '../../dev/lan/lan-device';

// The fake socket library throws where Android would crash.
const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openConnectionPair() {
  const lan = createLan();
  const host = createLanDevice(lan);
  const listeners = { onData: jest.fn(), onClose: jest.fn() };
  let accepted;
  const server = await host.tcpTransport.listen(0, (connection) => {
    accepted = connection;
    connection.setListeners(listeners);
  });
  const endpoint = { address: await host.networkInfo.getIpAddress(), port: server.port };
  const client = await createLanDevice(lan).tcpTransport.connect(endpoint);
  return { server, client, accepted, listeners };
}

test('close delivers its final bytes', async () => {
  const { client, listeners } = await openConnectionPair();

  client.close(BYTES);
  await jest.advanceTimersByTimeAsync(0);

  expect(listeners.onData.mock.calls.flatMap(([bytes]) => [...bytes])).toEqual([1, 2, 3]);
});

test('a remote close is reported once', async () => {
  const { client, listeners } = await openConnectionPair();

  client.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['write', 'client'],
  ['close', 'client'],
  ['write', 'accepted'],
  ['close', 'accepted'],
])('%s on the %s socket does not reach the library after the client has closed', async (methodName, side) => {
  const pair = await openConnectionPair();
  pair.client.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(() => pair[side][methodName](BYTES)).not.toThrow();
});

test('a second close of a server does not reach the library', async () => {
  const { server } = await openConnectionPair();
  server.close();

  expect(server.close).not.toThrow();
});

test('connect rejects after 3 s without an answer', async () => {
  const connection = createLanDevice(createLan()).tcpTransport.connect({ address: '192.168.9.9', port: 1 });

  jest.advanceTimersByTime(3000);

  await expect(connection).rejects.toThrow('exceeded 3000 ms');
});
