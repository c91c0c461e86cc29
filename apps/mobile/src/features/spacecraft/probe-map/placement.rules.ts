import { areBoxesOverlapping, type Box } from '../../../components/scene/box.rules';
import { LABEL_HEIGHT } from '../../../components/scene/canvas-label.constants';
import { FULL_TURN } from '../../../platform/angle.rules';
import { clampValue } from '../../../platform/interpolation.rules';
import { getPolarPoint, ORIGIN, type Point } from '../../../platform/point.rules';

/** Lengths are in points. */
export const BADGE_RADIUS = 21;
const PIN_LENGTH = 48;
/** An upper estimate for the label font, which the rules cannot measure. */
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 12;
const CLEARANCE = 4;
const BADGE_BOX_SIZE = 2 * (BADGE_RADIUS + CLEARANCE);

/** Badge offsets from the probe, in order of preference. A positive `x` points away from the Sun. */
const OUTWARD_CANDIDATES = [
  { x: PIN_LENGTH, y: 0, labelSide: 1 },
  { x: PIN_LENGTH, y: 0, labelSide: -1 },
  { x: 24, y: -44, labelSide: -1 },
  { x: 24, y: 44, labelSide: 1 },
  { x: 104, y: -32, labelSide: -1 },
  { x: 104, y: 16, labelSide: 1 },
];
const BADGE_CANDIDATES = [
  ...OUTWARD_CANDIDATES,
  ...OUTWARD_CANDIDATES.map((candidate) => ({ ...candidate, x: -candidate.x })),
];
const RING_RADII = [PIN_LENGTH, 66, 84, 102];
const RING_DIRECTION_COUNT = 16;
/** Badge offsets from the selected probe, nearest first. */
const RING_OFFSETS = RING_RADII.flatMap((radius) =>
  Array.from({ length: RING_DIRECTION_COUNT }, (_, index) =>
    getPolarPoint(ORIGIN, radius, (FULL_TURN * index) / RING_DIRECTION_COUNT),
  ),
);

/** The part of the scene that badges and labels may use. Each `place...` function adds to `occupiedBoxes`. */
export type PlacementArea = { bounds: Box; occupiedBoxes: Box[]; labelScale: number };

export type BadgePlacement = Point & { label: Box };

export function getSquareBox({ x, y }: Point, size: number): Box {
  'worklet';
  return { x, y, width: size, height: size };
}

function getLabelBox({ labelScale }: PlacementArea, text: string, { x, y }: Point): Box {
  'worklet';
  return {
    x,
    y,
    width: (text.length * CHARACTER_WIDTH + LABEL_PADDING) * labelScale,
    height: LABEL_HEIGHT * labelScale,
  };
}

/** Above `badge` when `labelSide` is −1 and below it when 1, and never past the sides of the bounds. */
function getBadgeLabelBox(area: PlacementArea, name: string, badge: Point, labelSide: number): Box {
  'worklet';
  const { bounds } = area;
  const { width, height } = getLabelBox(area, name, badge);
  const maxOffset = Math.floor((bounds.width - width) / 2);
  const x = clampValue(badge.x, bounds.x - maxOffset, bounds.x + maxOffset);
  return { x, y: badge.y + labelSide * (BADGE_RADIUS + height / 2), width, height };
}

function isBoxInside(bounds: Box, box: Box): boolean {
  'worklet';
  return (
    Math.abs(box.x - bounds.x) <= (bounds.width - box.width) / 2 &&
    Math.abs(box.y - bounds.y) <= (bounds.height - box.height) / 2
  );
}

export function isBoxFree({ bounds, occupiedBoxes }: PlacementArea, box: Box): boolean {
  'worklet';
  return isBoxInside(bounds, box) && !occupiedBoxes.some((occupiedBox) => areBoxesOverlapping(box, occupiedBox));
}

/** The label's box at the first of `centers` where it is free, or `null`. */
export function placeLabel(area: PlacementArea, text: string, centers: readonly Point[]): Box | null {
  'worklet';
  const box = centers.map((center) => getLabelBox(area, text, center)).find((candidate) => isBoxFree(area, candidate));
  if (box) area.occupiedBoxes.push(box);
  return box ?? null;
}

/** The first candidate around `anchor` whose badge, label and line are free, or `null`. */
export function placeBadge(area: PlacementArea, name: string, anchor: Point, sun: Point): BadgePlacement | null {
  'worklet';
  const outwardSign = anchor.x < sun.x ? -1 : 1;
  for (const { x, y, labelSide } of BADGE_CANDIDATES) {
    const badge = { x: anchor.x + outwardSign * x, y: anchor.y + y };
    const label = getBadgeLabelBox(area, name, badge, labelSide);
    const lineMidpoint = { x: (anchor.x + badge.x) / 2, y: (anchor.y + badge.y) / 2 };
    const boxes = [getSquareBox(badge, BADGE_BOX_SIZE), label, getSquareBox(lineMidpoint, CLEARANCE)];
    if (boxes.every((box) => isBoxFree(area, box))) {
      area.occupiedBoxes.push(...boxes);
      return { ...badge, label };
    }
  }
  return null;
}

/** To the right of `anchor`, free or not. The label is above the badge, or below it at the top of the bounds. */
export function placeFixedBadge(area: PlacementArea, name: string, anchor: Point): BadgePlacement {
  'worklet';
  const { bounds } = area;
  const badge = { x: anchor.x + PIN_LENGTH, y: anchor.y };
  const labelAbove = getBadgeLabelBox(area, name, badge, -1);
  const fitsAbove = labelAbove.y - labelAbove.height / 2 >= bounds.y - bounds.height / 2;
  const label = fitsAbove ? labelAbove : getBadgeLabelBox(area, name, badge, 1);
  area.occupiedBoxes.push(getSquareBox(badge, BADGE_BOX_SIZE), label);
  return { ...badge, label };
}

/** The nearest free position around `anchor`, or `null`. A position whose label is free too is preferred. */
export function placeNearestBadge(area: PlacementArea, name: string, anchor: Point): BadgePlacement | null {
  'worklet';
  const candidates = RING_OFFSETS.map(({ x, y }) => getSquareBox({ x: anchor.x + x, y: anchor.y + y }, BADGE_BOX_SIZE))
    .filter((badge) => isBoxFree(area, badge))
    .flatMap((badge) =>
      [-1, 1].map((labelSide) => ({ ...badge, label: getBadgeLabelBox(area, name, badge, labelSide) })),
    )
    .filter(({ label }) => isBoxInside(area.bounds, label));
  const placement = candidates.find(({ label }) => isBoxFree(area, label)) ?? candidates[0];
  if (placement) area.occupiedBoxes.push(placement, placement.label);
  return placement ?? null;
}
