function toWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** True when every word of `query` occurs in `text`, whatever the case, accents, spaces and punctuation. */
export function matchesQuery(text: string, query: string): boolean {
  const searchableText = toWords(text).join('');
  return toWords(query).every((word) => searchableText.includes(word));
}
