import { areBoxesOverlapping, type Box } from '../../../components/scene/box.rules';
import { LABEL_HEIGHT } from '../../../components/scene/canvas-label.constants';
import { clampValue } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';

/** Lengths are in points. */
export const BADGE_RADIUS = 21;
/** From the center of a badge to the center of its label. */
export const BADGE_LABEL_DISTANCE = BADGE_RADIUS + LABEL_HEIGHT / 2;
export const PIN_LENGTH = 48;
/** An upper estimate for the label font, which the rules cannot measure. */
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 12;
const CLEARANCE = 4;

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

/** The part of the scene that badges and labels may use. Each `place...` function adds to `occupiedBoxes`. */
export type PlacementArea = { bounds: Box; occupiedBoxes: Box[] };

export type BadgePlacement = Point & { label: Point };

export function getSquareBox({ x, y }: Point, size: number): Box {
  'worklet';
  return { x, y, width: size, height: size };
}

function getLabelBox(text: string, { x, y }: Point): Box {
  'worklet';
  return { x, y, width: text.length * CHARACTER_WIDTH + LABEL_PADDING, height: LABEL_HEIGHT };
}

export function isBoxFree({ bounds, occupiedBoxes }: PlacementArea, box: Box): boolean {
  'worklet';
  return (
    Math.abs(box.x - bounds.x) <= (bounds.width - box.width) / 2 &&
    Math.abs(box.y - bounds.y) <= (bounds.height - box.height) / 2 &&
    !occupiedBoxes.some((occupiedBox) => areBoxesOverlapping(box, occupiedBox))
  );
}

/** The first of `centers` at which the label is free, or `null`. */
export function placeLabel(area: PlacementArea, text: string, centers: readonly Point[]): Point | null {
  'worklet';
  const center = centers.find((candidate) => isBoxFree(area, getLabelBox(text, candidate)));
  if (center) area.occupiedBoxes.push(getLabelBox(text, center));
  return center ?? null;
}

/** The first candidate around `anchor` whose badge, label and line are free, or `null`. */
export function placeBadge(area: PlacementArea, name: string, anchor: Point, sun: Point): BadgePlacement | null {
  'worklet';
  const outwardSign = anchor.x < sun.x ? -1 : 1;
  for (const { x, y, labelSide } of BADGE_CANDIDATES) {
    const badge = { x: anchor.x + outwardSign * x, y: anchor.y + y };
    const label = { x: badge.x, y: badge.y + labelSide * BADGE_LABEL_DISTANCE };
    const lineMidpoint = { x: (anchor.x + badge.x) / 2, y: (anchor.y + badge.y) / 2 };
    const boxes = [
      getSquareBox(badge, 2 * (BADGE_RADIUS + CLEARANCE)),
      getLabelBox(name, label),
      getSquareBox(lineMidpoint, CLEARANCE),
    ];
    if (boxes.every((box) => isBoxFree(area, box))) {
      area.occupiedBoxes.push(...boxes);
      return { ...badge, label };
    }
  }
  return null;
}

/** Above `badge`, or below it at the top of `bounds`, and never past their sides. */
export function getStopLabelCenter(bounds: Box, title: string, badge: Point): Point {
  'worklet';
  const maxOffset = (bounds.width - getLabelBox(title, badge).width) / 2;
  const fitsAbove = badge.y - BADGE_LABEL_DISTANCE >= bounds.y - (bounds.height - LABEL_HEIGHT) / 2;
  return {
    x: clampValue(badge.x, bounds.x - maxOffset, bounds.x + maxOffset),
    y: badge.y + (fitsAbove ? -BADGE_LABEL_DISTANCE : BADGE_LABEL_DISTANCE),
  };
}
