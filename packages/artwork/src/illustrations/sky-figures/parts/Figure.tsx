import { createContext, useContext, useId, type ReactElement, type ReactNode } from 'react';
import { Frame } from '../../../parts/core/frames';
import { PALETTE } from '../../../parts/core/palette';

const TONES = {
  gold: { rim: '#FFF6D8', top: '#FFDC7A', bottom: '#F7A64A' },
  amber: { rim: '#FFDFA8', top: '#FFA552', bottom: '#DB5F5C' },
  coral: { rim: '#FFE0D6', top: '#FF9C8A', bottom: '#E2588F' },
  pink: { rim: '#FFE6F6', top: '#FFA6DA', bottom: '#B96BE8' },
  violet: { rim: '#E9E0FF', top: '#B49CFF', bottom: '#6F58E6' },
  blue: { rim: '#DCEEFF', top: '#7DB9FF', bottom: '#5266EA' },
  cyan: { rim: '#EBFDFF', top: '#8CF0FF', bottom: '#459FF2' },
  green: { rim: '#E0FFF0', top: '#74EDB8', bottom: '#25A5B8' },
  pearl: { rim: '#FFFFFF', top: '#EEF0FF', bottom: '#A9B4F5' },
};
const SHADOW_OPACITY = 0.2;
const FAR_SIDE_SHADOW_OPACITY = 0.34;

export type Tone = keyof typeof TONES;

/**
 * A constellation's figure, 400 × 400 units. The square is the constellation's `frame` in the app's catalog, so a
 * drawing is aligned with its stars only while that frame is unchanged.
 */
export function FigureFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <Frame width={400} height={400} density={2}>
      {children}
    </Frame>
  );
}

const FarSideContext = createContext(false);

/** Darkens the shapes on the far side of a body. */
export function FarSide({ children }: { children: ReactNode }): ReactElement {
  return <FarSideContext value>{children}</FarSideContext>;
}

/** The union of `paths` as one silhouette, with a rim light at the upper left and a shadow at the lower right. */
export function Shape({ tone, paths }: { tone: Tone; paths: string[] }): ReactElement {
  const id = useId();
  const isFarSide = useContext(FarSideContext);
  const { rim, top, bottom } = TONES[tone];
  const silhouette = paths.join('');
  return (
    <>
      <linearGradient id={`${id}fill`} x2={0.45} y2={1}>
        <stop offset={0.15} stopColor={top} />
        <stop offset={1} stopColor={bottom} />
      </linearGradient>
      <clipPath id={`${id}outer`}>
        <path d={silhouette} />
      </clipPath>
      <clipPath id={`${id}inner`}>
        <path d={silhouette} transform="translate(1.1 1.4)" />
      </clipPath>
      <path d={silhouette} fill={rim} />
      <g clipPath={`url(#${id}outer)`}>
        <g clipPath={`url(#${id}inner)`} fill={`url(#${id}fill)`}>
          <path d={silhouette} stroke={bottom} />
          <path d={silhouette} transform="translate(1 1)" fill={PALETTE.purple} fillOpacity={SHADOW_OPACITY} />
          <path d={silhouette} transform="translate(-3 -4.5)" />
        </g>
      </g>
      {isFarSide && <path d={silhouette} fill={PALETTE.shadow} fillOpacity={FAR_SIDE_SHADOW_OPACITY} />}
    </>
  );
}
