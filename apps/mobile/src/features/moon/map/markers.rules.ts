import { areBoxesOverlapping, type Box } from '../../../components/scene/box.rules';
import {
  createGlobeProjection,
  toGlobeVector,
  type GlobeView,
  type SurfacePoint,
} from '../../../components/scene/globe-projection.rules';
import type { Point } from '../../../platform/point.rules';

/** From a marker's center down to the top of its label. */
export const LABEL_OFFSET = 11;
const MARKER_SIZE = 12;
const MAX_LABEL_COUNT = 18;

type LabelSize = Pick<Box, 'width' | 'height'>;
type Marker = SurfacePoint & { labelSize: LabelSize };
export type MarkerLayout = Point & { isVisible: boolean; hasLabel: boolean };

function getLabelBox({ x, y, labelSize: { width, height } }: Point & { labelSize: LabelSize }): Box {
  'worklet';
  return { x, y: y + LABEL_OFFSET + height / 2, width, height };
}

/** The marker at `selectedIndex` always has its label. Those nearest the center have one where it covers nothing. */
export function layOutMarkers(markers: readonly Marker[], view: GlobeView, selectedIndex: number): MarkerLayout[] {
  'worklet';
  const projectVector = createGlobeProjection(view, 1);
  const layouts = markers.map((marker, index) => {
    const { x, y, isVisible } = projectVector(toGlobeVector(marker));
    const labelOrder = index === selectedIndex ? -1 : Math.hypot(x - view.centerX, y - view.centerY);
    return { x, y, isVisible, hasLabel: index === selectedIndex, labelSize: marker.labelSize, labelOrder };
  });
  const visibleLayouts = layouts
    .filter(({ isVisible }) => isVisible)
    .sort((first, second) => first.labelOrder - second.labelOrder);
  const occupiedBoxes = visibleLayouts.map(({ x, y }) => ({ x, y, width: MARKER_SIZE, height: MARKER_SIZE }));

  for (const layout of visibleLayouts.slice(0, MAX_LABEL_COUNT)) {
    const labelBox = getLabelBox(layout);
    layout.hasLabel = layout.hasLabel || !occupiedBoxes.some((box) => areBoxesOverlapping(box, labelBox));
    if (layout.hasLabel) occupiedBoxes.push(labelBox);
  }
  return layouts;
}
