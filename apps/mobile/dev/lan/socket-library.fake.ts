import type {
  LibraryServer,
  LibrarySocket,
  SocketEvents,
  SocketLibrary,
} from '../../src/platform/socket-library.types';
import type { LanInterface, Packet } from './lan';
import { createFakeSocket } from './socket.fake';

let nextEphemeralPort = 50_000;

function createFakeServer(lanInterface: LanInterface, onSocket: (socket: LibrarySocket) => void): LibraryServer {
  const { lan, getAddress, getConditions } = lanInterface;
  let onError: SocketEvents['error'] | undefined;
  let binding: { port: number; removeListener: () => void } | null = null;

  function acceptConnection(packet: Packet): void {
    if (packet.kind !== 'connect' || getConditions().isBlocked) return;
    const remoteId = `${packet.connectionId}/client`;
    lan.sendPacket(remoteId, { kind: 'accept' });
    onSocket(createFakeSocket(lanInterface, { localId: `${packet.connectionId}/server`, remoteId }));
  }

  return {
    on: (_, listener) => {
      onError = listener;
    },
    listen: async ({ port: requestedPort }, onListening) => {
      const address = await getAddress();
      const { isListenFailing, isPortInUse } = getConditions();
      if (isListenFailing || (requestedPort !== 0 && isPortInUse)) {
        onError?.(new Error(`bind failed for port ${requestedPort}`));
        return;
      }
      const port = requestedPort === 0 ? nextEphemeralPort++ : requestedPort;
      binding = { port, removeListener: lan.addListener(`${address}:${port}`, acceptConnection) };
      onListening();
    },
    address: () => binding,
    close: () => {
      if (!binding) throw new Error('close() was called on a closed server');
      binding.removeListener();
      binding = null;
    },
  };
}

export function createFakeSocketLibrary(lanInterface: LanInterface): SocketLibrary {
  return {
    createServer: (onSocket) => createFakeServer(lanInterface, onSocket),
    createConnection: ({ host, port }, onAccept) => {
      const connectionId = Math.random().toString(36).slice(2);
      if (!lanInterface.getConditions().isBlocked) {
        lanInterface.lan.sendPacket(`${host}:${port}`, { kind: 'connect', connectionId });
      }
      return createFakeSocket(lanInterface, {
        localId: `${connectionId}/client`,
        remoteId: `${connectionId}/server`,
        onAccept,
      });
    },
  };
}
