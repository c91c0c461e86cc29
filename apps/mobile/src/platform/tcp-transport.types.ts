/** `address` is IPv4. */
export type Endpoint = { address: string; port: number };

export type TcpListeners = {
  onData: (bytes: Uint8Array) => void;
  /** The peer or the network closed the connection. A peer that only goes silent causes no call. */
  onClose: () => void;
};

/** A byte stream. Calls on a closed connection do nothing. */
export type TcpConnection = {
  setListeners: (listeners: TcpListeners) => void;
  write: (bytes: Uint8Array) => void;
  /** Flushes `finalBytes` and all earlier writes first. Without it, pending writes can be lost. */
  close: (finalBytes?: Uint8Array) => void;
};

export type TcpServer = {
  port: number;
  /** Stops accepting. Open connections stay open. */
  close: () => void;
};

export type TcpTransport = {
  /** `port` 0 selects a free port. Rejects when `port` is in use. */
  listen: (port: number, onConnection: (connection: TcpConnection) => void) => Promise<TcpServer>;
  connect: (endpoint: Endpoint) => Promise<TcpConnection>;
};
