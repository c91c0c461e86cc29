import type { ReactElement } from 'react';
import { Frame } from '../../../parts/core/frames';
import { CARD_SIZE, type CardArt } from './card-art';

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
