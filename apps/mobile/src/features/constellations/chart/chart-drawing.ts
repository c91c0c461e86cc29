import { colors } from '@orbitling/ui';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PointMode,
  Skia,
  StrokeJoin,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkFont,
  type SkImage,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import type { SceneImages } from '../../../components/scene/useSceneImages';
import type { ChartBody, ChartFigure, ChartLayout } from './chart-layout.rules';
import { MESH_IMAGE_POINTS, MESH_TRIANGLES, type LabelKind } from './chart-model.rules';
import type { ChartLabel } from './label-layout.rules';
import { drawGround, drawSky } from './sky-drawing';

/** The Moon's radius as a fraction of the side of its picture. */
const MOON_RADIUS_FRACTION = 0.405;
const SELECTION_RING_MARGIN = 2;
const LABEL_HALO_OPACITY = 0.65;

export type ChartAssets = {
  milkyWay: SkShader;
  images: SceneImages;
  fonts: Record<LabelKind, SkFont | null>;
};

function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

function createStrokePaint(color: string, width: number): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

const PAINTS = {
  line: createStrokePaint('#B5CFFF8C', 1.1),
  backgroundLine: createStrokePaint('#B5CFFF45', 1),
  selection: createStrokePaint('#FFE08A', 1.8),
  moonShadow: createFillPaint('#141746DB'),
  labelHalo: createStrokePaint(colors.background.page, 3),
};

const LABEL_PAINTS: Record<LabelKind, SkPaint> = {
  constellation: createFillPaint(colors.foreground.reading),
  star: createFillPaint(colors.foreground.reading),
  body: createFillPaint(colors.foreground.primary),
  compass: createFillPaint(colors.foreground.streak),
};

function drawFigure(canvas: SkCanvas, { vertices, opacity }: ChartFigure, image: SkImage): void {
  'worklet';
  const mesh = Skia.MakeVertices(VertexMode.Triangles, vertices, MESH_IMAGE_POINTS, undefined, MESH_TRIANGLES);
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Linear);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setAlphaf(opacity);
  // Screen blending lets the stars shine through at full brightness.
  paint.setBlendMode(BlendMode.Screen);
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  for (const resource of [mesh, shader, paint]) resource.dispose();
}

/** The night side of the Moon: a half circle that faces away from the Sun, closed by the terminator's half ellipse. */
function drawMoonShadow(canvas: SkCanvas, { x, y, body, sunAngle, elongationCosine }: ChartBody): void {
  'worklet';
  const radius = body.markerSize * MOON_RADIUS_FRACTION;
  const terminator = `A${(Math.abs(elongationCosine) * radius).toFixed(2)} ${radius} 0 0 ${elongationCosine > 0 ? 0 : 1} 0 ${-radius}`;
  const path = Skia.Path.MakeFromSVGString(`M0 ${-radius}A${radius} ${radius} 0 0 0 0 ${radius}${terminator}Z`);
  if (!path) return;
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(sunAngle, 0, 0);
  canvas.drawPath(path, PAINTS.moonShadow);
  canvas.restore();
  path.dispose();
}

function drawBody(canvas: SkCanvas, marker: ChartBody, image: SkImage): void {
  'worklet';
  const size = marker.body.markerSize;
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const destination = { x: marker.x - size / 2, y: marker.y - size / 2, width: size, height: size };
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear);
  if (marker.body.id === 'moon') drawMoonShadow(canvas, marker);
}

function drawLabels(canvas: SkCanvas, labels: ChartLabel[], fonts: ChartAssets['fonts']): void {
  'worklet';
  for (const { text, kind, x, y, width, opacity } of labels) {
    const font = fonts[kind];
    if (!font) continue;
    PAINTS.labelHalo.setAlphaf(opacity * LABEL_HALO_OPACITY);
    LABEL_PAINTS[kind].setAlphaf(opacity);
    canvas.drawText(text, x - width / 2, y, PAINTS.labelHalo, font);
    canvas.drawText(text, x - width / 2, y, LABEL_PAINTS[kind], font);
  }
}

export function drawChart(
  canvas: SkCanvas,
  layout: ChartLayout,
  assets: ChartAssets,
  selectedId: string | undefined,
): void {
  'worklet';
  const { sky, figures, patterns, bodies, labels } = layout;
  drawSky(canvas, sky, assets.milkyWay);
  for (const figure of figures) {
    const image = assets.images[figure.imageAsset];
    if (image) drawFigure(canvas, figure, image);
  }
  const linePaint = selectedId ? PAINTS.backgroundLine : PAINTS.line;
  for (const { id, linePoints } of patterns) {
    canvas.drawPoints(PointMode.Lines, linePoints, id === selectedId ? PAINTS.selection : linePaint);
  }
  for (const marker of bodies) {
    const { id, imageAsset, markerSize } = marker.body;
    const image = assets.images[imageAsset];
    if (image) drawBody(canvas, marker, image);
    if (id === selectedId) {
      canvas.drawCircle(marker.x, marker.y, markerSize / 2 + SELECTION_RING_MARGIN, PAINTS.selection);
    }
  }
  drawGround(canvas, sky);
  drawLabels(canvas, labels, assets.fonts);
}
