import { useLayout } from '@orbitling/ui';

/** How many course or lesson rows stand side by side. In landscape they share the width with a picture. */
export function useListColumnCount(): number {
  const { isUprightTablet, isLargeText } = useLayout();
  return isUprightTablet && !isLargeText ? 2 : 1;
}
