import TcpSocket from 'react-native-tcp-socket';
import { createSocketTransport } from './socket-transport';
import type { TcpTransport } from './tcp-transport.types';

/** A hotspot's interface has no address that the app can read, so a server cannot bind to one interface. */
const ALL_INTERFACES = '0.0.0.0';

export function createTcpTransport(): TcpTransport {
  return createSocketTransport(TcpSocket, ALL_INTERFACES);
}
