import { useLayout } from '@orbitling/ui';

/** The factor for the sizes of a running game. On a tablet they must be readable from across a room. */
export function useStageScale(): number {
  const { isWide, isCompact } = useLayout();
  if (isCompact) return 0.78;
  return isWide ? 1.55 : 1;
}
