import { sizes, textStyles, useLayout } from '@orbitling/ui';
import { TAB_SCREENS } from './screens';

export const TAB_BAR_PADDING = 5;

/** The icon and the space around it and the label. */
const TAB_FRAME_HEIGHT = 38;

type TabBarLayout = { columnCount: number; hasTwoRows: boolean; tabHeight: number; height: number };

/** Four enlarged labels do not fit across a phone, so the tabs then stand in two rows. */
export function useTabBarLayout(): TabBarLayout {
  const { fontScale, isStacked: hasTwoRows } = useLayout();
  const rowCount = hasTwoRows ? 2 : 1;
  const tabHeight = hasTwoRows ? sizes.touchTarget : TAB_FRAME_HEIGHT + textStyles.captionStrong.lineHeight * fontScale;
  return {
    columnCount: TAB_SCREENS.length / rowCount,
    hasTwoRows,
    tabHeight,
    height: rowCount * tabHeight + 2 * TAB_BAR_PADDING,
  };
}
