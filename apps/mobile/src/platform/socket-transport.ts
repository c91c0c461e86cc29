import type { LibrarySocket, SocketLibrary } from './socket-library.types';
import type { Endpoint, TcpConnection, TcpListeners, TcpServer, TcpTransport } from './tcp-transport.types';

/** iOS truncates it to whole seconds. */
const CONNECT_TIMEOUT_MS = 3000;

// On Android, a call on a closed socket or server crashes the app in native code, and the library's own `destroyed`
// stays false after a remote close. Every call below is therefore behind an `isClosed` flag.
function guardSocket(socket: LibrarySocket): TcpConnection {
  let listeners: TcpListeners | undefined;
  let isClosed = false;

  function handleRemoteClose(): void {
    if (isClosed) return;
    isClosed = true;
    listeners?.onClose();
  }

  socket.on('data', (data) => {
    if (!isClosed && typeof data !== 'string') listeners?.onData(data);
  });
  socket.on('end', handleRemoteClose);
  socket.on('error', handleRemoteClose);
  socket.on('close', handleRemoteClose);
  socket.setNoDelay(true);

  return {
    setListeners: (nextListeners) => {
      listeners = nextListeners;
    },
    write: (bytes) => {
      if (!isClosed) socket.write(bytes);
    },
    close: (finalBytes) => {
      if (isClosed) return;
      isClosed = true;
      if (finalBytes) socket.end(finalBytes);
      else socket.destroy();
    },
  };
}

function openServer(
  library: SocketLibrary,
  { address, port }: Endpoint,
  onConnection: (connection: TcpConnection) => void,
): Promise<TcpServer> {
  return new Promise((resolve, reject) => {
    const server = library.createServer((socket) => onConnection(guardSocket(socket)));
    let isClosed = false;

    function closeServer(): void {
      if (!isClosed) server.close();
      isClosed = true;
    }

    server.on('error', (error) => {
      // The library closes the server before it emits the error.
      isClosed = true;
      reject(error);
    });
    server.listen({ host: address, port }, () => {
      const boundAddress = server.address();
      if (boundAddress && typeof boundAddress === 'object') resolve({ port: boundAddress.port, close: closeServer });
      else reject(new Error(`The server on port ${port} has no address`));
    });
  });
}

function openConnection(library: SocketLibrary, { address, port }: Endpoint): Promise<TcpConnection> {
  return new Promise((resolve, reject) => {
    let isPending = true;
    const socket = library.createConnection({ host: address, port, connectTimeout: CONNECT_TIMEOUT_MS }, () =>
      settleOnce(() => resolve(guardSocket(socket))),
    );
    socket.on('error', (error) => settleOnce(() => reject(error)));
    const timeoutId = setTimeout(() => {
      settleOnce(() => reject(new Error(`Connecting to ${address}:${port} exceeded ${CONNECT_TIMEOUT_MS} ms`)));
      socket.destroy();
    }, CONNECT_TIMEOUT_MS);

    function settleOnce(settle: () => void): void {
      clearTimeout(timeoutId);
      if (isPending) settle();
      isPending = false;
    }
  });
}

/** Servers bind to `listenAddress`. */
export function createSocketTransport(library: SocketLibrary, listenAddress: string): TcpTransport {
  return {
    listen: (port, onConnection) => openServer(library, { address: listenAddress, port }, onConnection),
    connect: (endpoint) => openConnection(library, endpoint),
  };
}
