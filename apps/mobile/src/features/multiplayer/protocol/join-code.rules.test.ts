import fc from 'fast-check';
import { createJoinCode, deriveEndpoint, parseJoinCode } from './join-code.rules';
import { GAME_PORT } from './protocol.constants';

fc.configureGlobal({ seed: 23, numRuns: 1000 });

const ENDPOINT = { address: '192.168.1.20', port: GAME_PORT };
const CODE = createJoinCode(ENDPOINT, () => 0.5);
const anyEndpoint = fc
  .tuple(fc.nat(255), fc.integer({ min: 1, max: 255 }))
  .map(([third, fourth]) => ({ address: `10.7.${third}.${fourth}`, port: GAME_PORT }));
const anyRandom = fc.nat(9999).map((value) => () => value / 10_000);
const anyCode = fc.tuple(anyEndpoint, anyRandom).map(([endpoint, random]) => createJoinCode(endpoint, random));

test("a code leads to the host's endpoint from any address with the same first 16 bits", () => {
  fc.assert(
    fc.property(anyEndpoint, anyRandom, (endpoint, random) => {
      expect(deriveEndpoint(createJoinCode(endpoint, random), '10.7.200.3')).toEqual(endpoint);
    }),
  );
});

test('a code has 7 characters, with no vowel or look-alike', () => {
  fc.assert(fc.property(anyCode, (code) => void expect(code).toMatch(/^[^AEIOUY01BGQSZ]{7}$/)));
});

test('a code never has three letters in a row', () => {
  fc.assert(fc.property(anyCode, (code) => void expect(code).not.toMatch(/[A-Z]{3}/)));
});

test('any one wrong character fails the checksum', () => {
  fc.assert(
    fc.property(anyCode, fc.nat(6), fc.nat(35), (code, index, digit) => {
      const mistypedCode = code.slice(0, index) + digit.toString(36).toUpperCase() + code.slice(index + 1);
      fc.pre(mistypedCode !== code);

      expect(parseJoinCode(mistypedCode)).toBeNull();
    }),
  );
});

test('any two swapped neighbors fail the checksum', () => {
  fc.assert(
    fc.property(anyCode, fc.nat(5), (code, index) => {
      fc.pre(code[index] !== code[index + 1]);

      expect(parseJoinCode(code.slice(0, index) + code[index + 1] + code[index] + code.slice(index + 2))).toBeNull();
    }),
  );
});

test('case, spaces and hyphens are ignored', () => {
  expect(parseJoinCode(` ${CODE.slice(0, 2)} ${CODE.slice(2, 4)}-${CODE.slice(4)} `.toLowerCase())).toBe(CODE);
});

test('two games on one device have different codes', () => {
  expect(createJoinCode(ENDPOINT, () => 0.1)).not.toBe(CODE);
});

test.each([
  ['no address', null],
  ['another port', { ...ENDPOINT, port: 50_000 }],
])('the code of a host with %s leads to no endpoint', (_, endpoint) => {
  expect(
    deriveEndpoint(
      createJoinCode(endpoint, () => 0.5),
      '192.168.1.7',
    ),
  ).toBeNull();
});

test.each(['0.0.0.0', '203.0.113.7'])('a joiner at %s derives no endpoint', (ownAddress) => {
  expect(deriveEndpoint(CODE, ownAddress)).toBeNull();
});
