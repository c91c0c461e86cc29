import type { ReactElement } from 'react';
import { CARD_SIZE, type CardArt } from '../../../parts/cards/card-art';
import { Frame } from '../../../parts/core/frames';

export function createCard({ background, subject, foreground }: CardArt): () => ReactElement {
  return function Card(): ReactElement {
    return (
      <Frame {...CARD_SIZE}>
        {background}
        {subject}
        {foreground}
      </Frame>
    );
  };
}
