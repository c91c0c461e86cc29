import { textStyles, useLayout } from '@orbitling/ui';
import { getStageFontSize, type StageFont } from './stage-font.rules';

const MIN_REGULAR_PHONE_WIDTH = 350;

/** The factor for the sizes of a running game. On a tablet they must be readable from across a room. */
export function useStageScale(): number {
  const { isWide, width } = useLayout();
  if (width < MIN_REGULAR_PHONE_WIDTH) return 0.78;
  return isWide ? 1.55 : 1;
}

export function useStageFontSize(font: StageFont): number {
  return getStageFontSize(font, { stageScale: useStageScale(), fontScale: useLayout().fontScale });
}

/** The `baseSize` of a timed question. A phone enlarges it like body text, so that little of it needs scrolling. */
export function useTimedBaseSize(): number | undefined {
  return useLayout().isWide ? undefined : textStyles.body.fontSize;
}
