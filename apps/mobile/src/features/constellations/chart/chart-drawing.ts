import { colors } from '@orbitling/ui';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  PointMode,
  Skia,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkFont,
  type SkImage,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import { createFillPaint, createStrokePaint, drawPoints } from '../../../components/scene/paint-drawing';
import type { SceneImages } from '../../../components/scene/useSceneImages';
import type { Point } from '../../../platform/point.rules';
import type { ChartBody, ChartFigure, ChartLayout } from './chart-layout.rules';
import { MESH_IMAGE_POINTS, MESH_TRIANGLES, type LabelKind } from './chart-model.rules';
import type { ChartLabel } from './label-layout.rules';
import type { ChartPattern } from './line-layout.rules';
import { drawGround, drawSky } from './sky-drawing';

/** The Moon's radius as a fraction of the side of its picture. */
const MOON_RADIUS_FRACTION = 0.405;
const SELECTION_RING_MARGIN = 2;
const LABEL_HALO_OPACITY = 0.65;

export type ChartAssets = {
  milkyWay: SkShader;
  images: SceneImages;
  /** By image asset. */
  figurePaints: Partial<Record<string, SkPaint>>;
  fonts: Record<LabelKind, SkFont | null>;
};

const PAINTS = {
  line: createStrokePaint('#B5CFFF8C', 1.1),
  backgroundLine: createStrokePaint('#B5CFFF45', 1),
  selection: createStrokePaint('#FFE08A', 1.8),
  moonShadow: createFillPaint('#141746DB'),
  labelHalo: createStrokePaint(colors.background.page, 3),
};
PAINTS.labelHalo.setAlphaf(LABEL_HALO_OPACITY);

const LABEL_PAINTS: Record<LabelKind, SkPaint> = {
  constellation: createFillPaint(colors.foreground.reading),
  star: createFillPaint(colors.foreground.reading),
  body: createFillPaint(colors.foreground.primary),
  compass: createFillPaint(colors.foreground.streak),
};

export function createFigurePaint(image: SkImage): SkPaint {
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Linear);
  const paint = Skia.Paint();
  paint.setShader(shader);
  shader.dispose();
  // Screen blending lets the stars shine through at full brightness.
  paint.setBlendMode(BlendMode.Screen);
  return paint;
}

function drawFigure(canvas: SkCanvas, { vertices, opacity }: ChartFigure, paint: SkPaint): void {
  'worklet';
  const mesh = Skia.MakeVertices(VertexMode.Triangles, vertices, MESH_IMAGE_POINTS, undefined, MESH_TRIANGLES);
  paint.setAlphaf(opacity);
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  mesh.dispose();
}

function drawPatterns(canvas: SkCanvas, patterns: ChartPattern[], selectedId: string | undefined): void {
  'worklet';
  const selectedPoints: Point[] = [];
  const otherPoints: Point[] = [];
  for (const { id, linePoints } of patterns) {
    if (id === selectedId) selectedPoints.push(...linePoints);
    else otherPoints.push(...linePoints);
  }
  drawPoints(canvas, PointMode.Lines, otherPoints, selectedId ? PAINTS.backgroundLine : PAINTS.line);
  drawPoints(canvas, PointMode.Lines, selectedPoints, PAINTS.selection);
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

function setLabelOpacity(kind: LabelKind, opacity: number): void {
  'worklet';
  PAINTS.labelHalo.setAlphaf(opacity * LABEL_HALO_OPACITY);
  LABEL_PAINTS[kind].setAlphaf(opacity);
}

function drawLabels(canvas: SkCanvas, labels: ChartLabel[], fonts: ChartAssets['fonts']): void {
  'worklet';
  for (const { text, kind, x, y, width, opacity } of labels) {
    const font = fonts[kind];
    if (!font) continue;
    const isFading = opacity < 1;
    if (isFading) setLabelOpacity(kind, opacity);
    canvas.drawText(text, x - width / 2, y, PAINTS.labelHalo, font);
    canvas.drawText(text, x - width / 2, y, LABEL_PAINTS[kind], font);
    if (isFading) setLabelOpacity(kind, 1);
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
    const paint = assets.figurePaints[figure.imageAsset];
    if (paint) drawFigure(canvas, figure, paint);
  }
  drawPatterns(canvas, patterns, selectedId);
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
