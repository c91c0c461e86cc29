import type { ReactElement, ReactNode } from 'react';

type OrbitRingProps = { color: string; children: ReactNode };

/** A tilted ring, 212 wide, that passes behind and in front of `children`. */
export function OrbitRing({ color, children }: OrbitRingProps): ReactElement {
  const stroke = { fill: 'none', stroke: color, strokeWidth: 7, transform: 'translate(0 14) rotate(18)' };
  return (
    <g>
      <path d="M-106 0a106 42 0 0 1 212 0" {...stroke} />
      {children}
      <path d="M-106 0a106 42 0 0 0 212 0" {...stroke} />
    </g>
  );
}
