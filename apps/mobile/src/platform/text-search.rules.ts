/** `text` in lowercase, without accents, spaces and punctuation. */
export function toSearchableText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}

/** For long lists: `query` is normalized once, and the predicate takes results of `toSearchableText`. */
export function createQueryMatcher(query: string): (searchableText: string) => boolean {
  const words = query.split(/[^\p{L}\p{M}\p{N}]+/u).map(toSearchableText);
  return (searchableText) => words.every((word) => searchableText.includes(word));
}

/** True when every word of `query` occurs in `text`, whatever the case, accents, spaces and punctuation. */
export function matchesQuery(text: string, query: string): boolean {
  return createQueryMatcher(query)(toSearchableText(text));
}
