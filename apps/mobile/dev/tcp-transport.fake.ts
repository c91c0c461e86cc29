import { createSocketTransport } from '../src/platform/socket-transport';
import type { TcpTransport } from '../src/platform/tcp-transport.types';
import type { FakeContext } from './fake-context.types';
import { createAppInterface } from './lan/app-interface';
import { createFakeSocketLibrary } from './lan/socket-library.fake';

/** Only the socket library is replaced, so the preview runs the shipped guards. */
export function createFakeTcpTransport(context: FakeContext): TcpTransport {
  return createSocketTransport(createFakeSocketLibrary(createAppInterface(context)), '0.0.0.0');
}
