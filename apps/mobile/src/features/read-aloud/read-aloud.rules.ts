/** The word that is being spoken: which part of the script, and the offset in that part. */
export type SpokenPosition = { partIndex: number; characterIndex: number };

/** A part that is not a sentence, such as a title or a choice, gets a period so that the voice pauses after it. */
function toSentence(part: string): string {
  return /[.!?]$/.test(part) ? `${part} ` : `${part}. `;
}

export function createScript(parts: readonly string[]): string {
  return parts.map(toSentence).join('');
}

/** `scriptIndex` is an offset in `createScript(parts)`. */
export function getSpokenPosition(parts: readonly string[], scriptIndex: number): SpokenPosition | null {
  let characterIndex = scriptIndex;
  for (const [partIndex, part] of parts.entries()) {
    const { length } = toSentence(part);
    if (characterIndex < length) return { partIndex, characterIndex };
    characterIndex -= length;
  }
  return null;
}
