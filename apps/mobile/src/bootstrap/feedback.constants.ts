import type { FeedbackKind } from '@orbitling/ui';
import type { HapticKind } from '../platform/haptics.types';

export const FEEDBACK_EFFECTS: Record<FeedbackKind, { sound?: number; haptic?: HapticKind }> = {
  tap: { haptic: 'selection' },
  select: { sound: require('uisfx/sounds/scifi/select.mp3'), haptic: 'selection' },
  page: { sound: require('uisfx/sounds/scifi/swipe.mp3') },
  correct: { sound: require('uisfx/sounds/scifi/success.mp3'), haptic: 'success' },
  wrong: { sound: require('uisfx/sounds/scifi/retry.mp3'), haptic: 'warning' },
  complete: { sound: require('uisfx/sounds/scifi/level-up.mp3'), haptic: 'success' },
  reward: { sound: require('uisfx/sounds/scifi/achievement.mp3'), haptic: 'success' },
  tick: { sound: require('uisfx/sounds/scifi/progress-step.mp3'), haptic: 'selection' },
  launch: { sound: require('uisfx/sounds/scifi/start.mp3'), haptic: 'impact' },
  impact: { sound: require('uisfx/sounds/scifi/drop.mp3'), haptic: 'impact' },
};
