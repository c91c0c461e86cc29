import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type Size = { width: number; height: number };

/** The size of the view that receives `onLayout`; 0 × 0 until its first layout. */
export function useMeasuredSize(): Size & { onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another one can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, onLayout };
}
