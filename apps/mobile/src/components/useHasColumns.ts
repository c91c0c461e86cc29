import { useLayout } from '@orbitling/ui';

/** Points, at the default text size. Half of a narrower window is too little for a row of text. */
const MIN_WINDOW_WIDTH = 500;

/** Whether two columns of text fit: on a tablet, unless it is upright with the largest text. */
export function useHasColumns(): boolean {
  const { isWide, width, fontScale } = useLayout();
  return isWide && width / fontScale >= MIN_WINDOW_WIDTH;
}
