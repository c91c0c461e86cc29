import type { ReactElement } from 'react';
import { CARD_SIZE, type CardArt } from '../../../parts/cards/card-art';
import { Frame } from '../../../parts/core/frames';

/** Sets every pixel to white and maps alpha 0.45–0.55 to 0–1, which removes halos and glows. */
const ALPHA_THRESHOLD_MATRIX = '0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 10 -4.5';

export function createSilhouette({ subject }: CardArt): () => ReactElement {
  return function Silhouette(): ReactElement {
    return (
      <Frame {...CARD_SIZE} density={1.2}>
        <filter id="silhouette" filterUnits="userSpaceOnUse" x={0} y={0} {...CARD_SIZE}>
          <feColorMatrix type="matrix" values={ALPHA_THRESHOLD_MATRIX} />
          <feGaussianBlur stdDeviation={0.4} />
        </filter>
        <g filter="url(#silhouette)">{subject}</g>
      </Frame>
    );
  };
}
