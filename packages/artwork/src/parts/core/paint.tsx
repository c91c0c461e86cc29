import { useId, type ReactElement, type ReactNode } from 'react';

type GlowProps = { x?: number; y?: number; radius: number; color: string; opacity?: number };

export function Glow({ x = 0, y = 0, radius, color, opacity = 0.8 }: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <radialGradient id={id}>
        <stop stopColor={color} stopOpacity={opacity} />
        <stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.4} />
        <stop offset={1} stopColor={color} stopOpacity={0} />
      </radialGradient>
      <circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}

type GradientProps = {
  /** Evenly spaced stops. `#RRGGBBAA` is allowed. */
  colors: string[];
  direction?: 'vertical' | 'horizontal' | 'diagonal' | 'radial';
  children: ReactNode;
};

/** Fills every child that has no `fill` of its own, each across its own bounding box. */
export function Gradient({ colors, direction = 'vertical', children }: GradientProps): ReactElement {
  const id = useId();
  const stops = colors.map((color, index) => (
    <stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
  ));
  return (
    <g fill={`url(#${id})`}>
      {direction === 'radial' ? (
        <radialGradient id={id}>{stops}</radialGradient>
      ) : (
        <linearGradient id={id} x2={direction === 'vertical' ? 0 : 1} y2={direction === 'horizontal' ? 0 : 1}>
          {stops}
        </linearGradient>
      )}
      {children}
    </g>
  );
}

type ClipProps = { shape: ReactNode; children: ReactNode };

/** Shows `children` inside `shape` only. `shape` must be plain SVG shapes, without a group. */
export function Clip({ shape, children }: ClipProps): ReactElement {
  const id = useId();
  return (
    <>
      <clipPath id={id}>{shape}</clipPath>
      <g clipPath={`url(#${id})`}>{children}</g>
    </>
  );
}
