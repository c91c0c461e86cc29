import { spacing, useLayout, type Size } from '@orbitling/ui';
import { useSceneDisc } from '../../../components/scene/useSceneDisc';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import type { MapViewport } from './probe-map.types';

/** In points. The text grows with the font scale, and the frame around it does not. */
const SCALE_TEXT_SIZE = { width: 96, height: 18 };
const SCALE_FRAME_SIZE = { width: 12, height: 14 };

export function useMapViewport(size: Size): MapViewport {
  const { centerX, centerY, radius } = useSceneDisc(size);
  const top = useSceneTopInset() + spacing.x2;
  const { fontScale } = useLayout();
  const width = SCALE_FRAME_SIZE.width + SCALE_TEXT_SIZE.width * fontScale;
  const height = SCALE_FRAME_SIZE.height + SCALE_TEXT_SIZE.height * fontScale;
  return {
    bounds: { x: centerX, y: centerY, width: size.width - spacing.x2, height: 2 * (centerY - top) },
    radius,
    scaleBar: { x: spacing.screenEdge + width / 2, y: top + spacing.x2 + height / 2, width, height },
  };
}
