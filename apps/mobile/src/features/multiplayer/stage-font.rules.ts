/** The size of a caption. */
const MIN_FONT_SIZE = 13;

export type StageFont = {
  /** The font size on a regular phone. */
  size: number;
  /** The size that `fontScale` multiplies, where a multiple of `size` would not fit. */
  baseSize?: number;
};

/** The font size in points. Where `stageScale` and `fontScale` both enlarge the text, the larger one applies. */
export function getStageFontSize(
  { size, baseSize = size }: StageFont,
  { stageScale, fontScale }: { stageScale: number; fontScale: number },
): number {
  const standardSize = Math.max(MIN_FONT_SIZE, Math.round(size * stageScale));
  const enlargedSize = Math.max(MIN_FONT_SIZE, Math.min(baseSize, standardSize)) * fontScale;
  return Math.max(standardSize, enlargedSize);
}
