import { normalizeName } from '../profiles/name.rules';
import type { PlayerIdentity } from './multiplayer.types';

/** Appends 2, 3 and so on while one of `players` has the same name in any letter case. */
export function getUniqueName(input: string, players: readonly PlayerIdentity[]): string {
  const baseName = normalizeName(input);
  const takenNames = new Set(players.map(({ name }) => name.toLowerCase()));
  let name = baseName;
  for (let suffix = 2; takenNames.has(name.toLowerCase()); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}
