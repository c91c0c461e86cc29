import { GLOSSARY_FILES } from '../data';
import type { GlossaryEntry } from './content.types';
import { createLazyGetter, requireEntry } from './lookup';

/** Every entry, in alphabetical order. */
export const getGlossary: () => readonly GlossaryEntry[] = createLazyGetter(() =>
  Object.values(GLOSSARY_FILES)
    .flatMap((loadFile) => loadFile())
    .sort((first, second) => (first.term.toLowerCase() < second.term.toLowerCase() ? -1 : 1)),
);

/** `phrase` is an entry's term or one of its variants, in any case. */
export function getGlossaryEntry(phrase: string): GlossaryEntry {
  const entry = getGlossary().find(({ term, variants = [] }) =>
    [term, ...variants].some((form) => form.toLowerCase() === phrase.toLowerCase()),
  );
  return requireEntry(entry, 'glossary phrase', phrase);
}
