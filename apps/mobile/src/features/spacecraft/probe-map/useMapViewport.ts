import { spacing, type Size } from '@orbitling/ui';
import { useLabelScale } from '../../../components/scene/useLabelScale';
import { useSceneDisc } from '../../../components/scene/useSceneDisc';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import type { MapViewport } from './probe-map.types';

/** In points. The text grows with the label scale, and the frame around it does not. */
const SCALE_TEXT_SIZE = { width: 84, height: 12 };
const SCALE_FRAME_SIZE = { width: 12, height: 19 };

export function useMapViewport(size: Size): MapViewport {
  const { centerX, centerY, radius } = useSceneDisc(size);
  const top = useSceneTopInset() + spacing.x2;
  const labelScale = useLabelScale();
  const width = SCALE_FRAME_SIZE.width + SCALE_TEXT_SIZE.width * labelScale;
  const height = SCALE_FRAME_SIZE.height + SCALE_TEXT_SIZE.height * labelScale;
  return {
    bounds: { x: centerX, y: centerY, width: size.width - spacing.x2, height: 2 * (centerY - top) },
    radius,
    scaleBar: { x: spacing.screenEdge + width / 2, y: top + spacing.x2 + height / 2, width, height },
    labelScale,
  };
}
