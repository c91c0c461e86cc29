import { useFeedback } from '@orbitling/ui';
import { useState } from 'react';
import type { CardSide } from './rewards.constants';

/** Turns an owned card between its picture and its fact. */
export function useCardSide(): { side: CardSide; onFlip: () => void } {
  const playFeedback = useFeedback();
  const [side, setSide] = useState<CardSide>('picture');

  function onFlip(): void {
    playFeedback('page');
    setSide(side === 'picture' ? 'fact' : 'picture');
  }

  return { side, onFlip };
}
