import type { HapticKind, Haptics } from '../src/platform/haptics.types';

export type FakeHaptics = Haptics & { playedKinds: HapticKind[] };

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, playHaptic: (kind) => playedKinds.push(kind) };
}
