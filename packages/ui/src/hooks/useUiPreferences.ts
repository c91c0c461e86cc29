import { createContext, useContext } from 'react';

/** An event that the app answers with a sound, a haptic or both. */
export type FeedbackKind =
  'tap' | 'select' | 'page' | 'correct' | 'wrong' | 'complete' | 'reward' | 'tick' | 'launch' | 'impact';

export type UiPreferences = {
  fontScale: number;
  isReducedMotion: boolean;
  playFeedback: (kind: FeedbackKind) => void;
};

export const UiPreferencesContext = createContext<UiPreferences>({
  fontScale: 1,
  isReducedMotion: true,
  playFeedback: () => {},
});

/** 1 to `MAX_FONT_SCALE`: the larger of the app's text size and the system's. */
export function useFontScale(): number {
  return useContext(UiPreferencesContext).fontScale;
}

/** True when the app's setting or the system's asks for reduced motion. */
export function useIsReducedMotion(): boolean {
  return useContext(UiPreferencesContext).isReducedMotion;
}

export function useFeedback(): UiPreferences['playFeedback'] {
  return useContext(UiPreferencesContext).playFeedback;
}
