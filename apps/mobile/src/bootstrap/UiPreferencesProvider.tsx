import { MAX_FONT_SCALE, UiPreferencesContext, type FeedbackKind } from '@orbitling/ui';
import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FONT_SCALES } from '../features/settings/settings.constants';
import { usePreferences } from '../features/settings/usePreferences';
import { useServices } from '../platform/useServices';
import { FEEDBACK_EFFECTS } from './feedback.constants';

function useIsSystemMotionReduced(): boolean {
  // Reanimated's hook reports the setting at launch only.
  const [isReduced, setIsReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function UiPreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { audioPlayer, haptics } = useServices();
  const settings = usePreferences();
  const isReducedMotion = useIsSystemMotionReduced() || settings.isReducedMotion;
  const systemFontScale = useWindowDimensions().fontScale;
  const fontScale = Math.min(MAX_FONT_SCALE, Math.max(systemFontScale, FONT_SCALES[settings.textSize]));

  const playFeedback = useCallback(
    (kind: FeedbackKind) => {
      const { sound, haptic } = FEEDBACK_EFFECTS[kind];
      if (sound !== undefined && settings.isSoundEnabled) audioPlayer.playSound(sound);
      if (haptic) haptics.playHaptic(haptic);
    },
    [audioPlayer, haptics, settings.isSoundEnabled],
  );

  const preferences = useMemo(
    () => ({ fontScale, isReducedMotion, playFeedback }),
    [fontScale, isReducedMotion, playFeedback],
  );
  return <UiPreferencesContext value={preferences}>{children}</UiPreferencesContext>;
}
