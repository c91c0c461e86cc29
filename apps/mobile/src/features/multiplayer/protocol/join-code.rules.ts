// A code is `nonce × 65536 + hostBits` as 6 digits in base 23, followed by a check digit.
import type { Random } from '../../../platform/random-source.types';
import type { Endpoint } from '../../../platform/tcp-transport.types';
import { getHostBits, isLocalAddress, replaceHostBits } from './address.rules';
import { GAME_PORT } from './protocol.constants';

/** No vowels and no look-alikes. Its length is prime, so the check digit detects any one wrong digit or swapped pair. */
const ALPHABET = '23456789CDFHJKLMNPRTVWX';
const BASE = ALPHABET.length;
const DATA_DIGIT_COUNT = 6;
const HOST_BITS_RANGE = 2 ** 16;
const NONCE_COUNT = Math.floor(BASE ** DATA_DIGIT_COUNT / HOST_BITS_RANGE);
/** The `hostBits` of a host that only mDNS can find. */
const NO_HOST_BITS = 0;
/** Three letters in a row can read as a word even without vowels, and 3 and 4 read as E and A. */
const WORD_PATTERN = /[A-Z34]{3}/;

function getCheckDigit(dataDigits: readonly number[]): number {
  return dataDigits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % BASE;
}

function getDataDigits(code: string): number[] {
  return [...code.slice(0, DATA_DIGIT_COUNT)].map((character) => ALPHABET.indexOf(character));
}

function encodeDigits(dataDigits: readonly number[]): string {
  return [...dataDigits, getCheckDigit(dataDigits)].map((digit) => ALPHABET.charAt(digit)).join('');
}

/** `endpoint` is `null` for a host that does not know its address. */
export function createJoinCode(endpoint: Endpoint | null, random: Random): string {
  const hostBits = endpoint?.port === GAME_PORT ? getHostBits(endpoint.address) : NO_HOST_BITS;
  const firstNonce = Math.floor(random() * NONCE_COUNT);
  for (let offset = 0; offset < NONCE_COUNT; offset += 1) {
    const value = ((firstNonce + offset) % NONCE_COUNT) * HOST_BITS_RANGE + hostBits;
    const code = encodeDigits(
      [...value.toString(BASE).padStart(DATA_DIGIT_COUNT, '0')].map((digit) => parseInt(digit, BASE)),
    );
    if (!WORD_PATTERN.test(code)) return code;
  }
  throw new Error(`Every code for hostBits ${hostBits} matches WORD_PATTERN`);
}

/** Ignores case, spaces and dashes. `null` when the length, a character or the check digit is wrong. */
export function parseJoinCode(input: string): string | null {
  const code = input.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
  return code.length === DATA_DIGIT_COUNT + 1 && encodeDigits(getDataDigits(code)) === code ? code : null;
}

export function formatJoinCode(code: string): string {
  return `${code.slice(0, 3)}-${code.slice(3)}`;
}

/** Where the host of `code` listens if it shares the first 16 bits of `ownAddress`. */
export function deriveEndpoint(code: string, ownAddress: string): Endpoint | null {
  const hostBits = getDataDigits(code).reduce((value, digit) => value * BASE + digit, 0) % HOST_BITS_RANGE;
  if (hostBits === NO_HOST_BITS || !isLocalAddress(ownAddress)) return null;
  return { address: replaceHostBits(ownAddress, hostBits), port: GAME_PORT };
}
