import type { ReactElement, ReactNode } from 'react';
import { Frame } from '../../../parts/core/frames';
import { Sky, Starfield } from '../../../parts/core/sky';

const SIZE = { width: 300, height: 200 };

type WorldCardProps = {
  skyColors: string[];
  groundColors: [far: string, near: string];
  hasStars?: boolean;
  /** Drawn behind the horizon, which is at y = 130. */
  background: ReactNode;
  children: ReactNode;
};

export function WorldCard({ skyColors, groundColors, hasStars, background, children }: WorldCardProps): ReactElement {
  return (
    <Frame {...SIZE} density={2.2}>
      <Sky width={SIZE.width} height={140} colors={skyColors} />
      {hasStars && <Starfield {...SIZE} seed={5} starCount={40} />}
      {background}
      <path d="M0 130Q70 120 150 129T300 126V200H0Z" fill={groundColors[0]} />
      <path d="M0 152Q80 136 170 150T300 146V200H0Z" fill={groundColors[1]} />
      {children}
    </Frame>
  );
}
