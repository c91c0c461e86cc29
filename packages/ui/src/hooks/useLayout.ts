import { useWindowDimensions } from 'react-native';

type Layout = {
  width: number;
  height: number;
  /** A tablet, in either orientation. */
  isWide: boolean;
  /** A tablet on its side. */
  isLandscape: boolean;
  /** A small phone or large text: rows stack and decoration gives way. */
  isCompact: boolean;
  /** A phone with little height: pictures give way to text. */
  isShort: boolean;
  isLargeText: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= 700;
  return {
    width,
    height,
    isWide,
    isLandscape: isWide && width > height,
    isCompact: width / fontScale < 350,
    isShort: !isWide && height < 640,
    isLargeText: fontScale > 1.3,
  };
}
