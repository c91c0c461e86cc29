import { colors, fontSources } from '@orbitling/ui';
import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  useFont,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';
import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import { SCENE_UNITS } from '../picture-layout.rules';
import type { Painter, ShapeStyle } from './painter.types';
import { measureTextWidth } from './text-metrics';
import type { SceneImages } from './useSceneImages';

const LABEL_FONT_SIZE = 14;
const LABEL_BOX = { height: 24, padding: 9, baselineY: 5 };
const GLOW_LAYER_COUNT = 7;
const DASH_INTERVALS = [4, 8];

export function usePainterFont(): SkFont | null {
  return useFont(fontSources.Lexend_600SemiBold, LABEL_FONT_SIZE);
}

function drawWithPaint(style: ShapeStyle, drawShape: (paint: SkPaint) => void): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(style.color));
  if (style.opacity !== undefined) paint.setAlphaf(style.opacity);
  if (style.strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(style.strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  const dashEffect = style.isDashed ? Skia.PathEffect.MakeDash(DASH_INTERVALS, 0) : null;
  if (dashEffect) paint.setPathEffect(dashEffect);
  drawShape(paint);
  dashEffect?.dispose();
  paint.dispose();
}

/** Sprites and labels are skipped until their image or `font` has loaded. */
export function createSkiaPainter(canvas: SkCanvas, images: SceneImages, font: SkFont | null): Painter {
  'worklet';
  const drawSprite: Painter['drawSprite'] = (asset, center, { width, height, rotation = 0, opacity }) => {
    const image = images[asset];
    if (!image) return;
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    const drawnHeight = height ?? (width * source.height) / source.width;
    const destination = { x: -width / 2, y: -drawnHeight / 2, width, height: drawnHeight };
    canvas.save();
    canvas.translate(center.x, center.y);
    canvas.rotate(rotation / RADIANS_PER_DEGREE, 0, 0);
    drawWithPaint({ color: colors.foreground.default, opacity }, (paint) =>
      canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint),
    );
    canvas.restore();
  };

  return {
    drawSprite,
    drawBackground: (asset, opacity) => {
      const { width, height } = SCENE_UNITS;
      drawSprite(asset, { x: width / 2, y: height / 2 }, { width, opacity });
    },
    drawCircle: ({ x, y }, radius, style) => drawWithPaint(style, (paint) => canvas.drawCircle(x, y, radius, paint)),
    drawGlow: ({ x, y }, radius, { color, opacity = 1 }) =>
      drawWithPaint({ color, opacity: opacity / GLOW_LAYER_COUNT }, (paint) => {
        for (let layer = 1; layer <= GLOW_LAYER_COUNT; layer += 1) {
          canvas.drawCircle(x, y, (radius * layer) / GLOW_LAYER_COUNT, paint);
        }
      }),
    drawPath: (points, style) => {
      const path = Skia.Path.Polygon(points, false);
      drawWithPaint(style, (paint) => canvas.drawPath(path, paint));
      path.dispose();
    },
    drawLabel: (text, center, scale = 1) => {
      if (!font) return;
      const { height, padding, baselineY } = LABEL_BOX;
      const textWidth = measureTextWidth(text, font);
      const rect = { x: -textWidth / 2 - padding, y: -height / 2, width: textWidth + 2 * padding, height };
      canvas.save();
      canvas.translate(center.x, center.y);
      canvas.scale(scale, scale);
      drawWithPaint({ color: colors.background.label }, (paint) =>
        canvas.drawRRect({ rect, rx: height / 2, ry: height / 2 }, paint),
      );
      drawWithPaint({ color: colors.foreground.default }, (paint) =>
        canvas.drawText(text, -textWidth / 2, baselineY, paint, font),
      );
      canvas.restore();
    },
  };
}
