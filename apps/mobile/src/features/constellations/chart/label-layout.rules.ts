import { createSkyProjection } from '../../../components/scene/sky-projection.rules';
import type { SkyView } from '../../../components/scene/sky-projection.types';
import type { Point } from '../../../platform/point.rules';
import type { LabelKind, LabelSource } from './chart-model.rules';

const LINE_HEIGHT = 16;
const CAP_HEIGHT = 10;
const LABEL_GAP = 8;
/** A label fades out over this distance as it leaves the screen. */
const FADE_DISTANCE = 10;

/** Points, by text. */
export type TextWidths = Partial<Record<string, number>>;

/** `x` is the middle of the text and `y` its baseline. */
export type ChartLabel = Point & { text: string; kind: LabelKind; width: number; opacity: number };

type LabelArea = { width: number; height: number; topInset: number; labelScale: number; textWidths: TextWidths };

/** Keeps the labels that are on screen and that overlap no earlier one. */
export function layOutLabels(sources: LabelSource[], view: SkyView, area: LabelArea): ChartLabel[] {
  'worklet';
  const project = createSkyProjection(view);
  const lineHeight = LINE_HEIGHT * area.labelScale;
  // An enlarged label under its anchor grows downward.
  const baselineShift = CAP_HEIGHT * (area.labelScale - 1);
  const labels: ChartLabel[] = [];
  sources.forEach(({ text, kind, direction, offsetY, minimumScale }) => {
    if (view.scale < minimumScale) return;
    const anchor = project(direction);
    const { x } = anchor;
    const y = anchor.y + offsetY + (offsetY > 0 ? baselineShift : 0);
    const width = area.textWidths[text] ?? 0;
    const edgeDistance = Math.min(
      x - width / 2,
      area.width - x - width / 2,
      y - lineHeight - area.topInset,
      area.height - y,
    );
    const opacity = Math.min(1, 1 + edgeDistance / FADE_DISTANCE);
    const isOnScreen = opacity > 0;
    if (!isOnScreen) return;
    const isCovered = labels.some(
      (label) => Math.abs(label.y - y) < lineHeight && Math.abs(label.x - x) < (label.width + width) / 2 + LABEL_GAP,
    );
    if (!isCovered) labels.push({ text, kind, x, y, width, opacity });
  });
  return labels;
}
