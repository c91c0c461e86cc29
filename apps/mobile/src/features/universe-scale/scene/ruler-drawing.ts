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
const READOUT = {
  width: 164,
  powerFontSize: 17,
  powerBaseline: -1,
  wordsFontSize: 12,
  wordsBaseline: 15,
  lineOffset: 36,
};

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

/** A readout centered on `y`, above a line of the length that it names. */
export function drawRuler(context: DrawingContext, labelsByExponent: Partial<Record<number, string>>, y: number): void {
  'worklet';
  const { center, focusSize } = context.viewport;
  const { x } = center;
  const { exponent, length } = getRuler(context.camera.zoom, focusSize);
  setColor(context, colors.background.page);
  drawPill(context, { x, y, width: READOUT.width, height: sizes.touchTarget });
  setColor(context, colors.foreground.default);
  drawRuns(context, getPowerRuns(10 ** exponent, READOUT.powerFontSize), { x, y: y + READOUT.powerBaseline });
  setColor(context, colors.foreground.cyan);
  drawRuns(context, [{ text: labelsByExponent[exponent] ?? '', fontSize: READOUT.wordsFontSize }], {
    x,
    y: y + READOUT.wordsBaseline,
  });
  drawDimensionLine(context, { center: { x, y: y + READOUT.lineOffset }, length, color: colors.foreground.cyan });
}
