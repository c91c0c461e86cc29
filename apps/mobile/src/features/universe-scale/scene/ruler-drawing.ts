import { colors, sizes } from '@orbitling/ui';
import { PaintStyle, PointMode } from '@shopify/react-native-skia';
import { FULL_TURN } from '../../../platform/angle.rules';
import { getRangeFraction } from '../../../platform/interpolation.rules';
import { getPolarPoint, ORIGIN } from '../../../platform/point.rules';
import { createSeededRandom } from '../../../platform/random.rules';
import { getRuler } from '../projection.rules';
import { drawDimensionLine, drawPill, drawRuns, getPowerRuns, setColor } from './annotation-drawing';
import type { DrawingContext } from './drawing-context';

// In points.
const RING_FADE_DIAMETERS = { start: 20, end: 200 };
const READOUT = { width: 164, powerFontSize: 17, powerBaseline: 23, wordsFontSize: 12, wordsBaseline: 39 };
/** The buttons on both sides of the readout, with their margins. */
const READOUT_RESERVED_WIDTH = 156;
const RULER_GAP = 12;

const random = createSeededRandom('universe-scale-specks');

/** Between a ring of diameter 1 and the next ring. */
const SPECKS = Array.from({ length: 90 }, () => {
  const radius = 10 ** random() / 2;
  return getPolarPoint(ORIGIN, radius, random() * FULL_TURN);
});

/** One ring for each power of ten, with specks that make the zoom visible between objects. */
export function drawRings(context: DrawingContext): void {
  'worklet';
  const { canvas, paint, camera } = context;
  const { center, focusSize } = context.viewport;
  for (const exponentOffset of [-1, 0, 1]) {
    const diameter = focusSize * 10 ** (Math.floor(camera.zoom) + exponentOffset - camera.zoom);
    const opacity = getRangeFraction(diameter, RING_FADE_DIAMETERS.start, RING_FADE_DIAMETERS.end);
    canvas.save();
    canvas.translate(center.x - camera.offsetX * focusSize, center.y - camera.offsetY * focusSize);
    paint.setStrokeWidth(2);
    paint.setStyle(PaintStyle.Stroke);
    setColor(context, colors.foreground.reading, opacity * 0.1);
    canvas.drawCircle(0, 0, diameter / 2, paint);
    setColor(context, colors.foreground.reading, opacity * 0.45);
    canvas.drawPoints(
      PointMode.Points,
      SPECKS.map(({ x, y }) => ({ x: x * diameter, y: y * diameter })),
      paint,
    );
    paint.setStyle(PaintStyle.Fill);
    canvas.restore();
  }
}

function getReadoutScale({ labelScale, viewport }: DrawingContext): number {
  'worklet';
  return Math.min(labelScale, (viewport.width - READOUT_RESERVED_WIDTH) / READOUT.width);
}

export function getRulerLineY(context: DrawingContext): number {
  'worklet';
  return context.viewport.topInset + sizes.touchTarget * (getReadoutScale(context) - 1) + RULER_GAP;
}

/** A readout between the floating buttons, above a line of the length that it names. */
export function drawRuler(context: DrawingContext, labelsByExponent: Partial<Record<number, string>>): void {
  'worklet';
  const { canvas } = context;
  const { topInset, center, focusSize } = context.viewport;
  const { exponent, length } = getRuler(context.camera.zoom, focusSize);
  const scale = getReadoutScale(context);
  const wordRuns = [{ text: labelsByExponent[exponent] ?? '', fontSize: READOUT.wordsFontSize }];
  canvas.save();
  canvas.translate(center.x, topInset - sizes.touchTarget);
  canvas.scale(scale, scale);
  setColor(context, colors.background.page);
  drawPill(context, { x: 0, y: sizes.touchTarget / 2, width: READOUT.width, height: sizes.touchTarget });
  setColor(context, colors.foreground.default);
  drawRuns(context, getPowerRuns(10 ** exponent, READOUT.powerFontSize), { x: 0, y: READOUT.powerBaseline });
  setColor(context, colors.foreground.cyan);
  drawRuns(context, wordRuns, { x: 0, y: READOUT.wordsBaseline });
  canvas.restore();
  const lineCenter = { x: center.x, y: getRulerLineY(context) };
  drawDimensionLine(context, { center: lineCenter, length, color: colors.foreground.cyan });
}
