import type { ReactElement, ReactNode } from 'react';

type ContentProps = { children: ReactNode };

type FrameProps = ContentProps & {
  width: number;
  height: number;
  /** Output pixels per drawing unit. */
  density?: number;
};

/** Root element of an illustration. The background is transparent. */
export function Frame({ width, height, density = 3, children }: FrameProps): ReactElement {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${width} ${height}`}
      width={width * density}
      height={height * density}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </svg>
  );
}

/**
 * A lesson page or poster, 400 × 440 units. The reader's controls cover y < 110, and cards crop to about
 * 150 < y < 370, so the subject is centered near (200, 260).
 */
export function SceneFrame({ children }: ContentProps): ReactElement {
  return (
    <Frame width={400} height={440} density={2.7}>
      {children}
    </Frame>
  );
}

/** A badge, an answer choice or a single object, 200 × 200 units. */
export function TileFrame({ children }: ContentProps): ReactElement {
  return (
    <Frame width={200} height={200} density={2.4}>
      {children}
    </Frame>
  );
}
