import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticKind, Haptics } from './haptics.types';

const TRIGGERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => impactAsync(ImpactFeedbackStyle.Soft),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export function createHaptics(): Haptics {
  return { playHaptic: (kind) => void TRIGGERS[kind]() };
}
