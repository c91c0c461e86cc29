// The opening handshake of RFC 6455, section 4. A "head" is an HTTP start line and its header fields.
import { sha1 } from '@noble/hashes/legacy.js';
import type { Random } from '../../../platform/random-source.types';
import type { Endpoint } from '../../../platform/tcp-transport.types';
import { createRandomBytes, encodeBase64, encodeText } from './bytes.rules';

export const MAX_HEAD_BYTES = 4096;

const HEAD_TERMINATOR = '\r\n\r\n';
const UPGRADE_FIELDS = ['Upgrade: websocket', 'Connection: Upgrade'];
const WEBSOCKET_VERSION = '13';
const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const KEY_BYTES = 16;
const KEY_PATTERN = /^[A-Za-z0-9+/]{22}==$/;

function getAcceptValue(key: string): string {
  return encodeBase64(sha1(encodeText(key + ACCEPT_GUID)));
}

function encodeHead(lines: readonly string[]): Uint8Array {
  return encodeText(lines.join('\r\n') + HEAD_TERMINATOR);
}

/** `name` is in lowercase. A missing field gives an empty string. */
function getField(head: string, name: string): string {
  const line = head.split('\r\n').find((candidate) => candidate.toLowerCase().startsWith(`${name}:`));
  return line?.slice(name.length + 1).trim() ?? '';
}

function hasUpgradeFields(head: string): boolean {
  return getField(head, 'upgrade').toLowerCase() === 'websocket' && /\bupgrade\b/i.test(getField(head, 'connection'));
}

/** `null` while the first `MAX_HEAD_BYTES` of `bytes` hold no complete head. */
export function splitHead(bytes: Uint8Array): { head: string; remainingBytes: Uint8Array } | null {
  const text = String.fromCharCode(...bytes.subarray(0, MAX_HEAD_BYTES));
  const endIndex = text.indexOf(HEAD_TERMINATOR);
  if (endIndex === -1) return null;
  return { head: text.slice(0, endIndex), remainingBytes: bytes.subarray(endIndex + HEAD_TERMINATOR.length) };
}

export function createHandshakeKey(random: Random): string {
  return encodeBase64(createRandomBytes(KEY_BYTES, random));
}

export function encodeUpgradeRequest({ address, port }: Endpoint, key: string): Uint8Array {
  return encodeHead([
    'GET / HTTP/1.1',
    `Host: ${address}:${port}`,
    ...UPGRADE_FIELDS,
    `Sec-WebSocket-Key: ${key}`,
    `Sec-WebSocket-Version: ${WEBSOCKET_VERSION}`,
  ]);
}

/** `null` unless `head` is a valid upgrade request. One with an `Origin` field comes from a web page and is refused. */
export function parseRequestKey(head: string): string | null {
  const key = getField(head, 'sec-websocket-key');
  const isValid =
    /^GET \S+ HTTP\/1\.1\r\n/.test(head) &&
    hasUpgradeFields(head) &&
    getField(head, 'sec-websocket-version') === WEBSOCKET_VERSION &&
    getField(head, 'origin') === '' &&
    KEY_PATTERN.test(key);
  return isValid ? key : null;
}

export function encodeUpgradeResponse(key: string): Uint8Array {
  return encodeHead([
    'HTTP/1.1 101 Switching Protocols',
    ...UPGRADE_FIELDS,
    `Sec-WebSocket-Accept: ${getAcceptValue(key)}`,
  ]);
}

export function encodeBadRequestResponse(): Uint8Array {
  return encodeHead(['HTTP/1.1 400 Bad Request', 'Connection: close', `Sec-WebSocket-Version: ${WEBSOCKET_VERSION}`]);
}

export function isUpgradeResponse(head: string, key: string): boolean {
  return (
    /^HTTP\/1\.1 101\b/.test(head) &&
    hasUpgradeFields(head) &&
    getField(head, 'sec-websocket-accept') === getAcceptValue(key)
  );
}
