import type { Page } from '@playwright/test';
import { getDeviceOptions } from './app';
import { measureVisibleTexts, type Bounds, type MeasuredText } from './text-measurement';

/** Twice the size of a caption, the smallest text style. */
const MIN_DOUBLED_FONT_SIZE = 26;
/** A longer word is a typed name or an address, and another script has its own rules. Both may break anywhere. */
const UNBREAKABLE_WORD = /^[\p{Script=Latin}\p{Script=Common}]{2,16}$/u;
/** A text box is higher than its letters by about this fraction at the top and at the bottom. */
const LEADING_FRACTION = 0.2;

function getInkBoxes({ words }: MeasuredText): Bounds[] {
  return words.flatMap(({ boxes }) =>
    boxes.map(({ left, top, right, bottom }) => {
      const leading = (bottom - top) * LEADING_FRACTION;
      return { left: left + 1, top: top + leading, right: right - 1, bottom: bottom - leading };
    }),
  );
}

function isInside(box: Bounds, bounds: Bounds): boolean {
  return box.left >= bounds.left && box.right <= bounds.right && box.top >= bounds.top && box.bottom <= bounds.bottom;
}

function hasIntersection(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

function findClippedTexts(texts: MeasuredText[]): string[] {
  return texts
    .filter((text) => getInkBoxes(text).some((box) => !isInside(box, text.clipBounds)))
    .map(({ text }) => `clipped: ${text}`);
}

function findBrokenWords(texts: MeasuredText[]): string[] {
  return texts
    .flatMap(({ words }) => words)
    .filter(({ word, boxes }) => UNBREAKABLE_WORD.test(word) && new Set(boxes.map(({ top }) => top)).size > 1)
    .map(({ word }) => `broken word: ${word}`);
}

function findOverlappingTexts(texts: MeasuredText[]): string[] {
  const inkedTexts = texts.map((text) => ({ ...text, boxes: getInkBoxes(text) }));
  return inkedTexts.flatMap((first, index) =>
    inkedTexts
      .slice(index + 1)
      .filter(({ layerIndex }) => layerIndex === first.layerIndex)
      .filter(({ boxes }) => boxes.some((box) => first.boxes.some((firstBox) => hasIntersection(firstBox, box))))
      .map((second) => `overlap: ${first.text} | ${second.text}`),
  );
}

function findUnscaledTexts(texts: MeasuredText[]): string[] {
  return texts
    .filter(({ fontSize, isInPicture }) => fontSize < MIN_DOUBLED_FONT_SIZE && !isInPicture)
    .map(({ text }) => `not enlarged: ${text}`);
}

/** Covers the whole length of a scroll view, but not text that a canvas or an input draws. */
export async function findTextLayoutProblems(page: Page): Promise<string[]> {
  const texts = await page.evaluate(measureVisibleTexts);
  return [
    ...findClippedTexts(texts),
    ...findBrokenWords(texts),
    ...findOverlappingTexts(texts),
    ...(getDeviceOptions().textSize === 'largest' ? findUnscaledTexts(texts) : []),
  ];
}
