import { createRange, type Point } from '../../../parts/core/geometry';

/**
 * Points that a smooth curve passes through, separated by spaces: `x,y`, or `x,y,radius` where the curve has a
 * thickness. In an outline, a trailing `!` marks a corner.
 */
export type Curve = string;

type CurvePoint = Point & { radius: number };
type Knot = CurvePoint & { isCorner: boolean };

const LIMB_SAMPLE_COUNT = 90;

function parseKnots(curve: Curve): Knot[] {
  return curve.split(' ').map((token) => {
    const [x = 0, y = 0, radius = 0] = token.replace('!', '').split(',').map(Number);
    return { x, y, radius, isCorner: token.endsWith('!') };
  });
}

function getClampedItem<Item>(items: Item[], index: number): Item {
  const item = items[Math.min(Math.max(index, 0), items.length - 1)];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

/** The point of a Catmull-Rom spline at `fraction`, from 0 at its first knot to 1 at its last. */
export function getCurvePoint(curve: Curve, fraction: number): CurvePoint {
  const knots = parseKnots(curve);
  const position = fraction * (knots.length - 1);
  const t = position % 1;
  const weights = [-t * (1 - t) ** 2, 2 - 5 * t ** 2 + 3 * t ** 3, t + 4 * t ** 2 - 3 * t ** 3, t ** 3 - t ** 2];
  const interpolateField = (field: keyof CurvePoint): number =>
    weights.reduce(
      (sum, weight, index) => sum + (weight / 2) * getClampedItem(knots, Math.floor(position) + index - 1)[field],
      0,
    );
  return { x: interpolateField('x'), y: interpolateField('y'), radius: interpolateField('radius') };
}

export function sampleCurve(curve: Curve, count: number): CurvePoint[] {
  return createRange(count).map((index) => getCurvePoint(curve, index / Math.max(count - 1, 1)));
}

export function createDisc(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

/** Every path of this module runs counterclockwise, so that joined paths fill as a union under the nonzero rule. */
function orderCounterclockwise(knots: Knot[]): Knot[] {
  const signedArea = knots.reduce((sum, { x, y }, index) => {
    const next = getClampedItem(knots, (index + 1) % knots.length);
    return sum + x * next.y - next.x * y;
  }, 0);
  return signedArea > 0 ? [...knots].reverse() : knots;
}

export function createOutline(curve: Curve): string {
  const knots = orderCounterclockwise(parseKnots(curve));
  const getKnot = (index: number): Knot => getClampedItem(knots, (index + knots.length) % knots.length);

  function formatControlPoint(index: number, direction: 1 | -1): string {
    const { x, y, isCorner } = getKnot(index);
    const [previous, next] = [getKnot(index - direction), getKnot(index + direction)];
    const length = isCorner ? 0 : Math.hypot(next.x - x, next.y - y) * 0.36;
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
    return `${x + length * Math.cos(angle)} ${y + length * Math.sin(angle)}`;
  }

  const segments = knots.map(
    ({ x, y }, index) => `C${formatControlPoint(index - 1, 1)} ${formatControlPoint(index, -1)} ${x} ${y}`,
  );
  return `M${getKnot(-1).x} ${getKnot(-1).y}${segments.join('')}Z`;
}

/** A stroke with round ends whose thickness follows the radii of `curve`. */
export function createLimb(curve: Curve): string {
  const points = sampleCurve(curve, LIMB_SAMPLE_COUNT);
  const getEdge = (side: 1 | -1): string[] =>
    points.map(({ x, y, radius }, index) => {
      const [previous, next] = [getClampedItem(points, index - 1), getClampedItem(points, index + 1)];
      const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
      return `${x - side * radius * Math.sin(angle)} ${y + side * radius * Math.cos(angle)}`;
    });
  const formatCap = ({ radius }: CurvePoint): string => `A${radius} ${radius} 0 0 0 `;
  const [outboundEdge, returnEdge] = [getEdge(1), getEdge(-1).reverse()];
  return `M${outboundEdge.join('L')}${formatCap(getCurvePoint(curve, 1))}${returnEdge.join('L')}${formatCap(getCurvePoint(curve, 0))}${outboundEdge[0]}Z`;
}

/** `bend` moves the middle sideways, as a fraction of the length. */
export function createFeather(root: Point, tip: Point, width: number, bend: number): string {
  const [deltaX, deltaY] = [tip.x - root.x, tip.y - root.y];
  const halfWidth = width / 2 / Math.hypot(deltaX, deltaY);
  const formatKnot = (along: number, across: number): string =>
    `${root.x + deltaX * along - deltaY * across},${root.y + deltaY * along + deltaX * across}`;
  return createOutline(
    [
      formatKnot(0, 0),
      formatKnot(0.3, bend + halfWidth * 0.85),
      formatKnot(0.68, bend + halfWidth),
      `${formatKnot(1, 0)}!`,
      formatKnot(0.68, bend - halfWidth),
      formatKnot(0.3, bend - halfWidth * 0.85),
    ].join(' '),
  );
}
