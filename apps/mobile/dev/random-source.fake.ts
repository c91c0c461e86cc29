import type { RandomSource } from '../src/platform/random-source.types';
import { createSeededRandom } from '../src/platform/random.rules';

export function createFakeRandomSource(seed: string | undefined): RandomSource {
  const random = seed === undefined ? Math.random : createSeededRandom(seed);
  const createSegment = (): string =>
    Math.floor(random() * 2 ** 32)
      .toString(16)
      .padStart(8, '0');
  return { random, createId: () => `${createSegment()}-${createSegment()}` };
}
