import {
  projectSurfacePoint,
  type GlobeView,
  type SurfacePoint,
} from '../../../components/scene/globe-projection.rules';

export const LABEL_HEIGHT = 20;
/** From a marker's center down to the top of its label. */
export const LABEL_OFFSET = 11;
const MARKER_SIZE = 12;
const MAX_LABEL_COUNT = 18;
const TAP_RADIUS = 28;

export type Marker = SurfacePoint & { labelWidth: number };
export type MarkerLayout = { x: number; y: number; isVisible: boolean; hasLabel: boolean };

type Box = { centerX: number; centerY: number; width: number; height: number };

function isOverlapping(first: Box, second: Box): boolean {
  'worklet';
  return (
    Math.abs(first.centerX - second.centerX) < (first.width + second.width) / 2 &&
    Math.abs(first.centerY - second.centerY) < (first.height + second.height) / 2
  );
}

function getLabelBox({ x, y, labelWidth }: { x: number; y: number; labelWidth: number }): Box {
  'worklet';
  return { centerX: x, centerY: y + LABEL_OFFSET + LABEL_HEIGHT / 2, width: labelWidth, height: LABEL_HEIGHT };
}

/** The marker at `selectedIndex` always has its label. Those nearest the center have one where it covers nothing. */
export function layOutMarkers(markers: readonly Marker[], view: GlobeView, selectedIndex: number): MarkerLayout[] {
  'worklet';
  const layouts = markers.map((marker, index) => {
    const { x, y, isVisible } = projectSurfacePoint(marker, view);
    const labelOrder = index === selectedIndex ? -1 : Math.hypot(x - view.centerX, y - view.centerY);
    return { x, y, isVisible, hasLabel: index === selectedIndex, labelWidth: marker.labelWidth, labelOrder };
  });
  const visibleLayouts = layouts
    .filter(({ isVisible }) => isVisible)
    .sort((first, second) => first.labelOrder - second.labelOrder);
  const occupiedBoxes = visibleLayouts.map(({ x, y }) => ({
    centerX: x,
    centerY: y,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  }));

  for (const layout of visibleLayouts.slice(0, MAX_LABEL_COUNT)) {
    const labelBox = getLabelBox(layout);
    layout.hasLabel = layout.hasLabel || !occupiedBoxes.some((box) => isOverlapping(box, labelBox));
    if (layout.hasLabel) occupiedBoxes.push(labelBox);
  }
  return layouts;
}

/** The index of the visible marker nearest to the tap, or −1 when none is within reach. */
export function findTappedMarker(layouts: readonly MarkerLayout[], tapX: number, tapY: number): number {
  'worklet';
  const distances = layouts.map(({ x, y, isVisible }) => (isVisible ? Math.hypot(x - tapX, y - tapY) : Infinity));
  const nearestDistance = Math.min(...distances);
  return nearestDistance <= TAP_RADIUS ? distances.indexOf(nearestDistance) : -1;
}
