import { useLayout } from '@orbitling/ui';

/** True with large text on a phone, where a line of text needs the whole width. */
export function useIsStacked(): boolean {
  const { isLargeText, isCompact } = useLayout();
  return isLargeText && isCompact;
}
