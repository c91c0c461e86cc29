import { useLayout } from '@orbitling/ui';

/** How many `PictureTile`s fit in a row. */
export function useTileColumnCount(): number {
  const { isWide, isLargeText } = useLayout();
  const columnCount = isWide ? 4 : 2;
  return isLargeText ? columnCount / 2 : columnCount;
}
