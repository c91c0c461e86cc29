import type { ReactElement, ReactNode } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Sphere } from '../core/Sphere';
import { ShadedShape } from '../scenery/ShadedShape';
import { Porthole } from './Porthole';

/** A descent sphere of radius 50 around the origin, with its service module below. `children` appear in the window. */
export function VostokCapsule({ children, ...transform }: TransformProps & { children?: ReactNode }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-24-42-50-84M24-42 50-84M-44 72-92 96M44 72 92 96" stroke={PALETTE.metal} strokeWidth={1.6} />
      <path d="M-12 102H12L16 116H-16Z" fill={PALETTE.darkMetal} />
      <ShadedShape path="M-34 44H34L50 68 22 106H-22L-50 68Z" color="#58BFA8" depth={9}>
        <path
          d="M-50 68H50M-28 76-16 100M-9 76-5 100M9 76 5 100M28 76 16 100"
          stroke={PALETTE.lightMetal}
          strokeWidth={2.6}
        />
      </ShadedShape>
      <Sphere radius={50} color={PALETTE.lightMetal}>
        <path d="M-100 0Q0 50 100 0M-40-92Q-110 0-40 92" fill="none" stroke={PALETTE.midMetal} strokeWidth={5} />
      </Sphere>
      {createRange(6).map((index) => (
        <Sphere key={index} x={index * 14 - 35} y={49} radius={7.4} color={PALETTE.orange} />
      ))}
      <Porthole x={2} y={-6} radius={children ? 28 : 14} rimColor={PALETTE.darkMetal}>
        {children}
      </Porthole>
    </Group>
  );
}
