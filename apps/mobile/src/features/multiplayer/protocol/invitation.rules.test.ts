import { formatQrText, parseQrText } from './invitation.rules';

const CODE = '2222222';

test.each(['10.0.0.7', '172.20.10.1', '192.168.1.5', '100.64.3.2', '169.254.8.8'])(
  'a QR code carries the local address %s',
  (address) => {
    const invitation = { code: CODE, endpoint: { address, port: 28_417 } };

    expect(parseQrText(formatQrText(invitation))).toEqual(invitation);
  },
);

test('the QR code of a host without an address carries only the code', () => {
  expect(parseQrText(formatQrText({ code: CODE, endpoint: null }))).toEqual({ code: CODE, endpoint: null });
});

test.each(['203.0.113.7', '172.32.0.1', '127.0.0.1', '0.0.0.0', '010.0.0.1', '192.168.1.256', '192.168.1'])(
  'the address %s is refused',
  (address) => {
    expect(parseQrText(formatQrText({ code: CODE, endpoint: { address, port: 28_417 } }))).toBeNull();
  },
);

test.each(['https://orbitling.example', 'orbitling-game:2222223', `orbitling-game:${CODE}@10.0.0.7:65536`, ''])(
  'the text "%s" is refused',
  (text) => {
    expect(parseQrText(text)).toBeNull();
  },
);
