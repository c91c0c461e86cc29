import { useLayout } from '@orbitling/ui';
import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** The anchor's distance from the top of the scroll view, as a fraction of the window's height. */
const ANCHOR_OFFSET_FRACTION = 0.35;

type TextSizeAnchor = {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds the scroll view's content. */
  contentRef: RefObject<View | null>;
  anchorRef: RefObject<View | null>;
};

/** A new text size changes the height of everything above the anchor, so this scrolls the anchor back into view. */
export function useTextSizeAnchor(): TextSizeAnchor {
  const { fontScale, height } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const previousFontScale = useRef(fontScale);

  useEffect(() => {
    if (fontScale === previousFontScale.current) return;
    previousFontScale.current = fontScale;
    // `scrollTo` is clamped to the old content height until the new layout is mounted.
    const frameId = requestAnimationFrame(() => {
      if (!contentRef.current) return;
      anchorRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - height * ANCHOR_OFFSET_FRACTION), animated: false }),
      );
    });
    return () => cancelAnimationFrame(frameId);
  }, [fontScale, height]);

  return { scrollRef, contentRef, anchorRef };
}
