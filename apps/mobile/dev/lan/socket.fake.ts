import type { LibrarySocket, SocketEvents } from '../../src/platform/socket-library.types';
import type { LanInterface, Packet } from './lan';

type SocketSetup = { localId: string; remoteId: string; onAccept?: () => void };

/**
 * A socket of react-native-tcp-socket on Android. A call after closure throws, where the phone would crash; a write
 * arrives in pieces; and a connection that has lost a packet stays silent, with no event.
 */
export function createFakeSocket(
  { lan, getConditions }: LanInterface,
  { localId, remoteId, onAccept }: SocketSetup,
): LibrarySocket {
  const listeners: { [Name in keyof SocketEvents]: SocketEvents[Name][] } = { data: [], end: [], error: [], close: [] };
  let isClosed = false;
  let hasLostPacket = false;

  function canPassPacket(): boolean {
    hasLostPacket ||= getConditions().isBlocked;
    return !hasLostPacket;
  }

  function sendPacket(packet: Packet): void {
    if (canPassPacket()) lan.sendPacket(remoteId, packet);
  }

  function assertOpen(methodName: string): void {
    if (isClosed) throw new Error(`${methodName}() was called on the closed socket ${localId}`);
  }

  function writeBytes(bytes: Uint8Array): void {
    assertOpen('write');
    const splitIndex = Math.ceil(bytes.length / 2);
    sendPacket({ kind: 'data', bytes: bytes.slice(0, splitIndex) });
    sendPacket({ kind: 'data', bytes: bytes.slice(splitIndex) });
  }

  function destroySocket(): void {
    assertOpen('destroy');
    isClosed = true;
    removeListener();
    sendPacket({ kind: 'end' });
    void Promise.resolve().then(() => listeners.close.forEach((listener) => listener()));
  }

  const removeListener = lan.addListener(localId, (packet) => {
    if (!canPassPacket()) return;
    if (packet.kind === 'accept') onAccept?.();
    if (packet.kind === 'data') listeners.data.forEach((listener) => listener(packet.bytes));
    if (packet.kind === 'end') {
      destroySocket();
      listeners.end.forEach((listener) => listener());
    }
  });

  return {
    on: <Name extends keyof SocketEvents>(name: Name, listener: SocketEvents[Name]) => listeners[name].push(listener),
    setNoDelay: () => assertOpen('setNoDelay'),
    write: writeBytes,
    end: (bytes) => {
      writeBytes(bytes);
      destroySocket();
    },
    destroy: destroySocket,
  };
}
