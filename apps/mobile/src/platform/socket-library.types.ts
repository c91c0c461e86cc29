export type SocketEvents = {
  data: (data: Uint8Array | string) => void;
  end: () => void;
  error: (error: Error) => void;
  close: () => void;
};

type AddListener<Name extends keyof SocketEvents> = (name: Name, listener: SocketEvents[Name]) => unknown;

export type LibrarySocket = {
  on: AddListener<'data'> & AddListener<'end'> & AddListener<'error'> & AddListener<'close'>;
  setNoDelay: (isEnabled: boolean) => unknown;
  write: (bytes: Uint8Array) => unknown;
  end: (bytes: Uint8Array) => unknown;
  destroy: () => unknown;
};

export type LibraryServer = {
  on: AddListener<'error'>;
  listen: (options: { host: string; port: number }, onListening: () => void) => unknown;
  address: () => { port: number } | string | null;
  close: () => unknown;
};

/** The part of Node's `net` module that react-native-tcp-socket also implements. */
export type SocketLibrary = {
  createServer: (onSocket: (socket: LibrarySocket) => void) => LibraryServer;
  createConnection: (
    options: { host: string; port: number; connectTimeout: number },
    onConnect: () => void,
  ) => LibrarySocket;
};
