import type { Endpoint, TcpConnection } from '../../../platform/tcp-transport.types';
import { concatBytes, NO_BYTES } from './bytes.rules';
import {
  createHandshakeKey,
  encodeBadRequestResponse,
  encodeUpgradeRequest,
  encodeUpgradeResponse,
  isUpgradeResponse,
  MAX_HEAD_BYTES,
  parseRequestKey,
  splitHead,
} from './handshake.rules';
import { WebSocketConnection, type WebSocketRole } from './websocket-connection';
import type { TextSocket, WebSocketServices } from './websocket.types';

const HANDSHAKE_TIMEOUT_MS = 5000;

type HeadVerdict = { isAccepted: boolean; reply?: Uint8Array };

function runHandshake(
  connection: TcpConnection,
  role: WebSocketRole,
  services: WebSocketServices,
  checkHead: (head: string) => HeadVerdict,
): Promise<TextSocket | null> {
  return new Promise((resolve) => {
    let receivedBytes = NO_BYTES;
    const timeoutId = setTimeout(() => failHandshake(), HANDSHAKE_TIMEOUT_MS);

    function failHandshake(reply?: Uint8Array): void {
      clearTimeout(timeoutId);
      connection.close(reply);
      resolve(null);
    }

    function handleHead(head: string, remainingBytes: Uint8Array): void {
      const { isAccepted, reply } = checkHead(head);
      if (!isAccepted) return failHandshake(reply);
      clearTimeout(timeoutId);
      if (reply) connection.write(reply);
      const socket = new WebSocketConnection(connection, role, services);
      socket.receiveBytes(remainingBytes);
      resolve(socket);
    }

    connection.setListeners({
      onData: (bytes) => {
        receivedBytes = concatBytes(receivedBytes, bytes);
        const parts = splitHead(receivedBytes);
        if (parts) handleHead(parts.head, parts.remainingBytes);
        else if (receivedBytes.length >= MAX_HEAD_BYTES) failHandshake();
      },
      onClose: failHandshake,
    });
  });
}

/** The server's side of the handshake. On failure it closes `connection` and resolves with `null`. */
export function acceptWebSocket(connection: TcpConnection, services: WebSocketServices): Promise<TextSocket | null> {
  return runHandshake(connection, 'server', services, (head) => {
    const key = parseRequestKey(head);
    return { isAccepted: key !== null, reply: key === null ? encodeBadRequestResponse() : encodeUpgradeResponse(key) };
  });
}

/** The client's side of the handshake. On failure it closes `connection` and resolves with `null`. */
export function requestWebSocket(
  connection: TcpConnection,
  endpoint: Endpoint,
  services: WebSocketServices,
): Promise<TextSocket | null> {
  const key = createHandshakeKey(services.randomSource.random);
  connection.write(encodeUpgradeRequest(endpoint, key));
  return runHandshake(connection, 'client', services, (head) => ({ isAccepted: isUpgradeResponse(head, key) }));
}
