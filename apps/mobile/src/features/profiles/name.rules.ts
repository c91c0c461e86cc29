import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 24;
/** Enough for 24 of the longest emoji. Longer input is refused before it is segmented. */
export const MAX_NAME_CODE_UNITS = 400;

// Hangul fillers and the blank Braille pattern are letters and symbols that draw nothing.
const FILLER_PATTERN = /[\u115F\u1160\u2800\u3164\uFFA0]/g;
const PRINTABLE_PATTERN = /[\p{L}\p{N}\p{P}\p{S}]/u;
// Zero-width joiners stay, because Persian and emoji need them.
const INVISIBLE_PATTERN = /[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/gu;

export type NameProblem = 'empty' | 'too-long';

export function hasPrintableText(name: string): boolean {
  return PRINTABLE_PATTERN.test(name.replace(FILLER_PATTERN, ''));
}

/** Removes what pasting and keyboards add: outer and repeated spaces, line breaks and direction marks. */
export function normalizeName(input: string): string {
  return input.replace(/\s/g, ' ').replace(INVISIBLE_PATTERN, '').replace(/ +/g, ' ').trim().normalize('NFC');
}

export function findNameProblem(input: string): NameProblem | null {
  if (input.length > MAX_NAME_CODE_UNITS) return 'too-long';
  const name = normalizeName(input);
  if (!hasPrintableText(name)) return 'empty';
  return countGraphemes(name) > MAX_NAME_LENGTH ? 'too-long' : null;
}
