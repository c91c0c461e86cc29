import type { Random } from '../../../platform/random-source.types';

export const NO_BYTES: Uint8Array = new Uint8Array(0);

export function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

export function createRandomBytes(length: number, random: Random): Uint8Array {
  return new Uint8Array(length).map(() => Math.floor(random() * 256));
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** `null` when `bytes` is not valid UTF-8. */
export function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    return null;
  }
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}
