import type { GlossaryEntry } from '@orbitling/content';
import { matchesQuery } from '../../platform/text-search.rules';

export function capitalizeTerm(term: string): string {
  return term.charAt(0).toUpperCase() + term.slice(1);
}

export function searchGlossary(entries: readonly GlossaryEntry[], query: string): GlossaryEntry[] {
  return entries.filter(({ term, variants = [] }) => matchesQuery([term, ...variants].join(' '), query));
}
