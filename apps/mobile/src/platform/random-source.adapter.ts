import { randomUUID } from 'expo-crypto';
import type { RandomSource } from './random-source.types';

export function createRandomSource(): RandomSource {
  return { random: Math.random, createId: randomUUID };
}
