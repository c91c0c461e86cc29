import { sizes, spacing } from '@orbitling/ui';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the status bar and the floating buttons of a `SceneScreen` cover. */
export function useSceneTopInset(): number {
  return useSafeAreaInsets().top + spacing.x2 + sizes.touchTarget;
}
