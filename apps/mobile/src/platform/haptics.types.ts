export type HapticKind = 'selection' | 'success' | 'warning' | 'impact';

export type Haptics = {
  playHaptic: (kind: HapticKind) => void;
};
