import { useFeedback, type FeedbackKind } from '@orbitling/ui';
import { useEffect, useEffectEvent } from 'react';

/** Plays `kind` on mount and again whenever `trigger` changes. `null` plays nothing. */
export function useFeedbackEffect(kind: FeedbackKind | null, trigger?: number): void {
  const playFeedback = useFeedback();
  const playKind = useEffectEvent(() => {
    if (kind) playFeedback(kind);
  });
  useEffect(() => playKind(), [trigger]);
}
