import {
  projectSurfacePoint,
  type GlobeView,
  type SurfacePoint,
} from '../../../components/scene/globe-projection.rules';

export const LABEL_HEIGHT = 20;
/** From a marker's center down to the top of its label. */
export const LABEL_OFFSET = 11;
const MARKER_SIZE = 12;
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

/** The marker at `selectedIndex` always has its label. Any other has one where it covers no marker or label. */
export function layOutMarkers(markers: readonly Marker[], view: GlobeView, selectedIndex: number): MarkerLayout[] {
  'worklet';
  const points = markers.map((marker) => ({ ...projectSurfacePoint(marker, view), labelWidth: marker.labelWidth }));
  const occupiedBoxes = points
    .filter(({ isVisible }) => isVisible)
    .map(({ x, y }) => ({ centerX: x, centerY: y, width: MARKER_SIZE, height: MARKER_SIZE }));
  const selectedPoint = points[selectedIndex];
  if (selectedPoint?.isVisible) occupiedBoxes.push(getLabelBox(selectedPoint));

  return points.map((point, index) => {
    const labelBox = getLabelBox(point);
    const hasLabel =
      point.isVisible && (index === selectedIndex || !occupiedBoxes.some((box) => isOverlapping(box, labelBox)));
    if (hasLabel) occupiedBoxes.push(labelBox);
    return { x: point.x, y: point.y, isVisible: point.isVisible, hasLabel };
  });
}

/** The index of the visible marker nearest to the tap, or −1 when none is within reach. */
export function findTappedMarker(layouts: readonly MarkerLayout[], tapX: number, tapY: number): number {
  'worklet';
  const distances = layouts.map(({ x, y, isVisible }) => (isVisible ? Math.hypot(x - tapX, y - tapY) : Infinity));
  const nearestDistance = Math.min(...distances);
  return nearestDistance <= TAP_RADIUS ? distances.indexOf(nearestDistance) : -1;
}
