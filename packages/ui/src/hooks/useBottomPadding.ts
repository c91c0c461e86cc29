import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../tokens/metrics';

/** The space under the last element of a screen or sheet, clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.x1, spacing.x4);
}
