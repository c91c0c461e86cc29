export type TextSpan = {
  text: string;
  /** The glossary phrase that this span is part of. */
  term: string | undefined;
  isSpoken: boolean;
};

type Range = { start: number; end: number };

function findTermRange(text: string, term: string): Range & { term: string } {
  const start = text.search(new RegExp(`\\b${term}\\b`));
  return { term, start, end: start + term.length };
}

function findWordRange(text: string, start: number): Range {
  const word = /^\S*[\p{L}\p{N}]/u.exec(text.slice(start))?.[0] ?? '';
  return { start, end: start + word.length };
}

function containsIndex({ start, end }: Range, index: number): boolean {
  return index >= start && index < end;
}

/** Splits `text` at the first use of each glossary term, and around the word that starts at `spokenIndex`. */
export function splitPageText(text: string, terms: readonly string[], spokenIndex: number | null): TextSpan[] {
  const termRanges = terms.map((term) => findTermRange(text, term));
  const spokenRange = spokenIndex === null ? { start: 0, end: 0 } : findWordRange(text, spokenIndex);
  const boundaries = [0, ...[...termRanges, spokenRange].flatMap(({ start, end }) => [start, end])];
  const starts = [...new Set(boundaries)]
    .filter((index) => index < text.length)
    .sort((first, second) => first - second);
  return starts.map((start, index) => ({
    text: text.slice(start, starts[index + 1]),
    term: termRanges.find((range) => containsIndex(range, start))?.term,
    isSpoken: containsIndex(spokenRange, start),
  }));
}
