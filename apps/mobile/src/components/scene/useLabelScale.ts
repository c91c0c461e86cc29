import { useLayout } from '@orbitling/ui';

/** The points of the window's shorter side that a scene needs for each multiple of its labels' size. */
const POINTS_PER_LABEL_SCALE = 250;

/** The scale of the names on a canvas: the font scale, as far as the scene has room for it. */
export function useLabelScale(): number {
  const { width, height, fontScale } = useLayout();
  return Math.max(1, Math.min(fontScale, Math.min(width, height) / POINTS_PER_LABEL_SCALE));
}
