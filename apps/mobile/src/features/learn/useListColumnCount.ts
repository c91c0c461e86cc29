import { useLayout } from '@orbitling/ui';

/** How many course or lesson rows stand side by side. In landscape they share the width with a picture. */
export function useListColumnCount(): number {
  const { isWide, isLandscape, isLargeText } = useLayout();
  return isWide && !isLandscape && !isLargeText ? 2 : 1;
}
