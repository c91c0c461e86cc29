import type { ReactElement } from 'react';
import { createRange } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';
import { PALETTE } from '../../../parts/core/palette';
import { createDisc, createFeather, getCurvePoint, sampleCurve, type Curve } from './curves';
import { Shape, type Tone } from './Figure';

const STROKE_SAMPLE_COUNT = 40;

type FeathersProps = { tone: Tone; roots: Curve; tips: Curve; count: number; width: number; bend?: number };

/** Overlapping feathers, fins, leaves or locks of hair, each from a point of `roots` to a point of `tips`. */
export function Feathers({ tone, roots, tips, count, width, bend = 0 }: FeathersProps): ReactElement[] {
  return createRange(count).map((index) => {
    const fraction = index / Math.max(count - 1, 1);
    const feather = createFeather(getCurvePoint(roots, fraction), getCurvePoint(tips, fraction), width, bend);
    return <Shape key={index} tone={tone} paths={[feather]} />;
  });
}

/** Discs along `curve`, with its radii: curls, pearls or the segments of a tail. */
export function Beads({ tone, curve, count }: { tone: Tone; curve: Curve; count: number }): ReactElement[] {
  return sampleCurve(curve, count).map(({ x, y, radius }, index) => (
    <Shape key={index} tone={tone} paths={[createDisc(x, y, radius)]} />
  ));
}

const STROKE_COLORS = { crease: `${PALETTE.shadow}55`, ink: PALETTE.shadow, light: `${PALETTE.cream}DD` };

type StrokesProps = { curves: Curve[]; kind?: keyof typeof STROKE_COLORS; width?: number };

export function Strokes({ curves, kind = 'crease', width = 1.8 }: StrokesProps): ReactElement {
  const paths = curves.map(
    (curve) =>
      `M${sampleCurve(curve, STROKE_SAMPLE_COUNT)
        .map(({ x, y }) => `${x} ${y}`)
        .join('L')}`,
  );
  return <path d={paths.join('')} fill="none" stroke={STROKE_COLORS[kind]} strokeWidth={width} />;
}

export function Eye({ x, y, scale }: { x: number; y: number; scale?: number }): ReactElement {
  return (
    <Group x={x} y={y} scale={scale}>
      <ellipse rx={3.8} ry={4.4} fill={PALETTE.deepShadow} />
      <circle cx={-1} cy={-1.5} r={1.3} fill={PALETTE.white} />
    </Group>
  );
}
