import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useUiPreferences';

const MAX_REGULAR_FONT_SCALE = 1.2;
/** The width that regular layouts need, in points per unit of font scale. */
const MIN_REGULAR_WIDTH = 310;

type Layout = {
  width: number;
  height: number;
  fontScale: number;
  /** A tablet, in either orientation. */
  isWide: boolean;
  /** A tablet on its side. */
  isLandscape: boolean;
  isUprightTablet: boolean;
  /** A small phone or large text: rows stack and decoration gives way. */
  isCompact: boolean;
  /** A phone with little height: pictures give way to text. */
  isShort: boolean;
  isLargeText: boolean;
  /** Large text on a phone: text needs the full width, so a picture beside it moves above it. */
  isStacked: boolean;
  /** False where large text leaves so few lines that a header has to scroll with the content. */
  isHeaderPinned: boolean;
  /** False where it leaves even fewer, so that a footer has to follow the content. */
  isFooterPinned: boolean;
};

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isLargeText = fontScale > MAX_REGULAR_FONT_SCALE || (fontScale > 1 && width / fontScale < MIN_REGULAR_WIDTH);
  const isWide = width >= 700;
  return {
    width,
    height,
    fontScale,
    isWide,
    isLandscape: isWide && width > height,
    isUprightTablet: isWide && width <= height,
    isCompact: width / fontScale < 350,
    isShort: !isWide && height < 640,
    isLargeText,
    isStacked: isLargeText && !isWide,
    isHeaderPinned: !isLargeText || height / fontScale >= 480,
    isFooterPinned: !isLargeText || height / fontScale >= 380,
  };
}
