import { encodeText } from './bytes.rules';
import {
  encodeUpgradeRequest,
  encodeUpgradeResponse,
  isUpgradeResponse,
  parseRequestKey,
  splitHead,
} from './handshake.rules';

const KEY = 'dGhlIHNhbXBsZSBub25jZQ==';
const REQUEST = splitHead(encodeUpgradeRequest({ address: '192.168.1.5', port: 80 }, KEY)).head;
const RESPONSE = splitHead(encodeUpgradeResponse(KEY)).head;

test('the response has the accept value of the example in RFC 6455, section 1.3', () => {
  expect(RESPONSE).toContain('Sec-WebSocket-Accept: s3pPLMBiTxaQ9kYGzzhZRbK+xOo=');
});

test('field names and tokens match in any case', () => {
  expect(parseRequestKey(REQUEST.replace('Connection: Upgrade', 'CONNECTION: keep-alive, upgrade'))).toBe(KEY);
});

test.each([
  ['another method', 'GET', 'POST'],
  ['another protocol', 'websocket', 'h2c'],
  ['another version', 'Version: 13', 'Version: 8'],
  ['a short key', KEY, 'c2hvcnQ='],
  ['the origin of a web page', 'Host:', 'Origin: https://orbitling.example\r\nHost:'],
])('a request with %s is refused', (_, original, replacement) => {
  expect(parseRequestKey(REQUEST.replace(original, replacement))).toBeNull();
});

test('a response to another key is refused', () => {
  expect(isUpgradeResponse(RESPONSE, 'AAAAAAAAAAAAAAAAAAAAAA==')).toBe(false);
});

test('the bytes after the head are kept', () => {
  expect(splitHead(encodeText('head\r\n\r\nframe')).remainingBytes).toEqual(encodeText('frame'));
});
