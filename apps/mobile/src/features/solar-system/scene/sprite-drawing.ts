import { colors } from '@orbitling/ui';
import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type { Painter } from '../../../components/scene/painter.types';
import { compileShader, drawWithShader } from '../../../components/scene/shader-drawing';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getRangeFraction } from '../../../platform/interpolation.rules';
import { getPolarPoint, ORIGIN } from '../../../platform/point.rules';
import { NIGHT_SHADER_SOURCE } from './night-shader.constants';
import type { SceneLayout, Sprite } from './scene.types';

export const COMET_TAILS_ASSET = 'solar-system/comet-tails';

const NIGHT_EFFECT = compileShader(NIGHT_SHADER_SOURCE);
/** The artwork's conventions: an image is 2.5 body radii wide, and a shaded one is lit from the upper left. */
const IMAGE_WIDTH_PER_RADIUS = 2.5;
const IMAGE_LIGHT_ANGLE = 217 * RADIANS_PER_DEGREE;
/** `comaOffset` is from the image's center, as a share of its width. */
const COMET_TAILS = { widthPerRadius: 15, comaOffset: 0.4 };
/** In planet radii. */
const NEAR_RING_CLIP = { x: -1.3, y: 0, width: 2.6, height: 3 };
/** In points. The ring marks a selected body only while the body is small. */
const SELECTION_RING = { gap: 9, opaqueRadius: 12, hiddenRadius: 16 };

function getSunAngle({ sunDirection }: Sprite): number {
  'worklet';
  return Math.atan2(sunDirection.y, sunDirection.x);
}

function drawNightSide(canvas: SkCanvas, { x, y, radius, sunDirection }: Sprite): void {
  'worklet';
  // The light leans toward the viewer, so that a planet in front of the Sun stays recognizable.
  const shader = NIGHT_EFFECT.makeShader([sunDirection.x, sunDirection.y, 0.5 + 0.3 * sunDirection.depth]);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(radius, radius);
  drawWithShader(shader, (paint) => canvas.drawCircle(0, 0, 1, paint));
  canvas.restore();
}

function drawRings(canvas: SkCanvas, painter: Painter, sprite: Sprite, opening: number, part: 'whole' | 'near'): void {
  'worklet';
  const { rings, equatorTilt = 0 } = sprite.style;
  if (!rings) return;
  canvas.save();
  canvas.translate(sprite.x, sprite.y);
  canvas.rotate(equatorTilt, 0, 0);
  canvas.scale(sprite.radius, sprite.radius * opening);
  if (part === 'near') canvas.clipRect(NEAR_RING_CLIP, ClipOp.Intersect, false);
  for (const { radius, width, color } of rings) painter.drawCircle(ORIGIN, radius, { color, strokeWidth: width });
  canvas.restore();
}

function drawCometTails(painter: Painter, comet: Sprite, activity: number): void {
  'worklet';
  const width = comet.radius * COMET_TAILS.widthPerRadius * activity;
  const rotation = getSunAngle(comet) + Math.PI;
  const center = getPolarPoint(comet, width * COMET_TAILS.comaOffset, rotation);
  painter.drawSprite(COMET_TAILS_ASSET, center, { width, rotation });
}

function drawSelectionRing(painter: Painter, sprite: Sprite): void {
  'worklet';
  const { gap, opaqueRadius, hiddenRadius } = SELECTION_RING;
  const opacity = getRangeFraction(sprite.radius, hiddenRadius, opaqueRadius);
  painter.drawCircle(sprite, sprite.radius + gap, {
    color: colors.foreground.primary,
    opacity,
    strokeWidth: 2,
    isDashed: true,
  });
}

export function drawBody(canvas: SkCanvas, painter: Painter, sprite: Sprite, layout: SceneLayout): void {
  'worklet';
  const { style, radius, opacity } = sprite;
  const rotation = style.lighting === 'rotated' ? getSunAngle(sprite) - IMAGE_LIGHT_ANGLE : 0;
  if (sprite.bodyId === 'halley' && layout.cometActivity > 0) drawCometTails(painter, sprite, layout.cometActivity);
  if (sprite.isSelected) drawSelectionRing(painter, sprite);
  drawRings(canvas, painter, sprite, layout.ringOpening, 'whole');
  painter.drawSprite(style.imageAsset, sprite, { width: radius * IMAGE_WIDTH_PER_RADIUS, rotation, opacity });
  if (style.lighting === 'shaded') drawNightSide(canvas, sprite);
  drawRings(canvas, painter, sprite, layout.ringOpening, 'near');
}
