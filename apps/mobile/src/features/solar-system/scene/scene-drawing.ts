import { colors, type Size } from '@orbitling/ui';
import { PaintStyle, PointMode, Skia, StrokeCap, TileMode, type SkCanvas } from '@shopify/react-native-skia';
import type { Painter } from '../../../components/scene/painter.types';
import { drawWithShader } from '../../../components/scene/shader-drawing';
import { APPEARANCES } from './appearance.constants';
import type { Polyline, SceneLayout, Sprite } from './scene.types';
import { drawBody } from './sprite-drawing';

const ORBIT_OPACITY = 0.26;
const TRAIL_WIDTH = 2.4;
const LABEL_SCALE = 0.8;
/** In body radii: the reach of rings and comet tails. */
const CULLING_MARGIN = 15;
const SUNLIGHT = {
  minRadius: 46,
  radiusPerSunRadius: 8,
  colors: ['#FFC23DCC', '#FF8A3D52', '#C04FD01F', '#7B3DFF00'],
  stops: [0.08, 0.24, 0.55, 1],
};
const SCRIM = { fadeHeight: 90, colors: [`${colors.background.page}00`, `${colors.background.page}CC`] };
const ASTEROID_COLOR = APPEARANCES['asteroid-belt'].color;
/** `start` and `end` are fractions of the asteroid list. */
const ASTEROID_LAYERS = [
  { start: 0, end: 0.6, diameter: 1.3, opacity: 0.55 },
  { start: 0.6, end: 0.92, diameter: 2, opacity: 0.7 },
  { start: 0.92, end: 1, diameter: 3, opacity: 0.85 },
];

function drawSunlight(canvas: SkCanvas, { x, y, radius: sunRadius }: Sprite): void {
  'worklet';
  const radius = Math.max(SUNLIGHT.minRadius, sunRadius * SUNLIGHT.radiusPerSunRadius);
  const gradientColors = SUNLIGHT.colors.map((color) => Skia.Color(color));
  const shader = Skia.Shader.MakeRadialGradient({ x, y }, radius, gradientColors, SUNLIGHT.stops, TileMode.Clamp);
  drawWithShader(shader, (paint) => canvas.drawCircle(x, y, radius, paint));
}

function drawTrail(canvas: SkCanvas, { points, color, opacity }: Polyline): void {
  'worklet';
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) return;
  const path = Skia.Path.Polygon(points, false);
  const gradientColors = [Skia.Color(color), Skia.Color(`${color}00`)];
  drawWithShader(Skia.Shader.MakeLinearGradient(start, end, gradientColors, null, TileMode.Clamp), (paint) => {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(TRAIL_WIDTH);
    paint.setAlphaf(opacity);
    canvas.drawPath(path, paint);
  });
  path.dispose();
}

function drawAsteroids(canvas: SkCanvas, { asteroids, isBeltSelected }: SceneLayout): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(isBeltSelected ? colors.foreground.primary : ASTEROID_COLOR));
  paint.setStrokeCap(StrokeCap.Round);
  for (const { start, end, diameter, opacity } of ASTEROID_LAYERS) {
    paint.setStrokeWidth(diameter);
    paint.setAlphaf(isBeltSelected ? 1 : opacity);
    canvas.drawPoints(PointMode.Points, asteroids.slice(start * asteroids.length, end * asteroids.length), paint);
  }
  paint.dispose();
}

/** Dims the map behind the controls: from `edgeY` down when `direction` is 1, and up when it is −1. */
function drawScrim(canvas: SkCanvas, edgeY: number, direction: 1 | -1, { width, height }: Size): void {
  'worklet';
  const gradientColors = SCRIM.colors.map((color) => Skia.Color(color));
  const fadeEnd = { x: 0, y: edgeY + direction * SCRIM.fadeHeight };
  const shader = Skia.Shader.MakeLinearGradient({ x: 0, y: edgeY }, fadeEnd, gradientColors, null, TileMode.Clamp);
  const bounds = { x: 0, y: direction === 1 ? edgeY : edgeY - height, width, height };
  drawWithShader(shader, (paint) => canvas.drawRect(bounds, paint));
}

function isOnCanvas({ x, y, radius }: Sprite, { width, height }: Size): boolean {
  'worklet';
  const margin = radius * CULLING_MARGIN;
  return x > -margin && x < width + margin && y > -margin && y < height + margin;
}

export function drawScene(canvas: SkCanvas, painter: Painter, layout: SceneLayout, size: Size): void {
  'worklet';
  const sprites = layout.sprites.filter((sprite) => isOnCanvas(sprite, size));
  const sun = sprites.find(({ bodyId }) => bodyId === 'sun');
  if (sun) drawSunlight(canvas, sun);
  for (const { points, color, opacity } of layout.orbits) {
    painter.drawPath(points, { color, opacity: opacity * ORBIT_OPACITY, strokeWidth: 1 });
  }
  for (const trail of layout.trails) drawTrail(canvas, trail);
  drawAsteroids(canvas, layout);
  for (const sprite of sprites) drawBody(canvas, painter, sprite, layout);
  drawScrim(canvas, layout.viewport.top, -1, size);
  drawScrim(canvas, layout.viewport.bottom, 1, size);
  for (const label of layout.labels) painter.drawLabel(label.text, label, LABEL_SCALE * layout.viewport.labelScale);
}
