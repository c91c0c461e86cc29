import { colors } from '@orbitling/ui';
import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import type { SceneImages } from '../../../components/scene/useSceneImages';
import { getRangeFraction } from '../../../platform/interpolation.rules';
import { getLongerSide } from '../placement.rules';
import { getMeasuredLength, getPictureBox, isMeasuredVertically } from '../projection.rules';
import { LABEL_FONT_RATIO } from '../universe-scale.constants';
import type { Sprite } from '../universe-scale.types';
import {
  drawDimensionLine,
  drawPill,
  drawRuns,
  getPowerRuns,
  measureRuns,
  setColor,
  toRect,
} from './annotation-drawing';
import type { DrawingContext } from './drawing-context';
import { getRulerLineY } from './ruler-drawing';

const UNSELECTED_OPACITY = 0.55;
const LOADING_OPACITY = 0.12;

// In points.
const LABEL_FADE_FONT_SIZES = { start: 6.5, end: 8.5 };
const MAXIMUM_LABEL_FONT_SIZE = 16;
const LABEL_EDGE_FADE = 8;
const DIMENSION_LINE_GAP = 12;
const SIZE_PILL = { fontSize: 14, height: 28, padding: 12, baselineOffset: 6 };

function drawPicture(context: DrawingContext, sprite: Sprite, image: SkImage | undefined): void {
  'worklet';
  const { canvas, paint } = context;
  setColor(context, colors.foreground.default, sprite.opacity * (image ? 1 : LOADING_OPACITY));
  if (!image) {
    canvas.drawOval(toRect(sprite.box), paint);
    return;
  }
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const square = getPictureBox(sprite);
  const scale = square.width / getLongerSide(source);
  const destination = toRect({ ...square, width: source.width * scale, height: source.height * scale });
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint);
}

function drawName(context: DrawingContext, { object, box, opacity }: Sprite): void {
  'worklet';
  const fontSize = Math.min(getLongerSide(box) * LABEL_FONT_RATIO, MAXIMUM_LABEL_FONT_SIZE * context.labelScale);
  const labelOpacity = opacity * getRangeFraction(fontSize, LABEL_FADE_FONT_SIZES.start, LABEL_FADE_FONT_SIZES.end);
  if (labelOpacity === 0) return;

  const { width } = context.viewport;
  const runs = [{ text: object.name, fontSize }];
  const y = box.y + box.height / 2 + fontSize * 1.25;
  const halfWidth = measureRuns(context.font, runs) / 2;
  const edgeDistance = Math.min(box.x - halfWidth, width - box.x - halfWidth, y - fontSize - getRulerLineY(context));
  setColor(context, colors.foreground.default, labelOpacity * getRangeFraction(edgeDistance, 0, LABEL_EDGE_FADE));
  drawRuns(context, runs, { x: box.x, y });
}

/** Marks the measured length, and states it as a power of ten. */
function drawMeasurement(context: DrawingContext, sprite: Sprite): void {
  'worklet';
  const { object, box } = sprite;
  const isVertical = isMeasuredVertically(object);
  const underY = box.y + box.height / 2 + DIMENSION_LINE_GAP;
  const center = isVertical ? { x: box.x + box.width / 2 + DIMENSION_LINE_GAP, y: box.y } : { x: box.x, y: underY };
  drawDimensionLine(context, {
    center,
    length: getMeasuredLength(sprite),
    color: colors.foreground.primary,
    isVertical,
  });

  const { fontSize, height, padding, baselineOffset } = SIZE_PILL;
  const runs = getPowerRuns(object.sizeMeters, fontSize);
  const { canvas, font, labelScale } = context;
  canvas.save();
  canvas.translate(box.x, underY + (isVertical ? 0 : DIMENSION_LINE_GAP));
  canvas.scale(labelScale, labelScale);
  setColor(context, colors.background.page);
  drawPill(context, { x: 0, y: height / 2, width: measureRuns(font, runs) + 2 * padding, height });
  setColor(context, colors.foreground.primary);
  drawRuns(context, runs, { x: 0, y: height / 2 + baselineOffset });
  canvas.restore();
}

export function drawObjects(
  context: DrawingContext,
  sprites: readonly Sprite[],
  images: SceneImages,
  selectedId: string | undefined,
): void {
  'worklet';
  const selectedSprite = sprites.find(({ object }) => object.id === selectedId);
  for (const sprite of sprites) {
    const isSelected = sprite === selectedSprite;
    const shownSprite =
      selectedSprite && !isSelected ? { ...sprite, opacity: sprite.opacity * UNSELECTED_OPACITY } : sprite;
    drawPicture(context, shownSprite, images[sprite.object.imageAsset]);
    if (!isSelected) drawName(context, shownSprite);
  }
  if (selectedSprite) drawMeasurement(context, selectedSprite);
}
