import type { ReactElement } from 'react';
import { createRandom, createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { lightenColor } from '../scenery/colors';

/** The emission of oxygen at the top of a curtain. */
export const OXYGEN_RED = '#FF4F6A';

type AuroraCurtainProps = TransformProps & {
  width?: number;
  height?: number;
  color?: string;
  topColor?: string;
  fringeColor?: string;
  /** Offset of the ripple, in radians. */
  phase?: number;
  /** Vertical amplitude of the lower edge. */
  amplitude?: number;
};

/** Vertical rays that rise from a rippling lower edge. The origin is the left end of that edge. */
export function AuroraCurtain({
  width = 400,
  height = 140,
  color = '#3DF5A7',
  topColor = '#9B5BFF',
  fringeColor = color,
  phase = 0,
  amplitude = 22,
  ...transform
}: AuroraCurtainProps): ReactElement {
  const random = createRandom(phase);
  const colors = [
    `${topColor}00`,
    `${topColor}48`,
    `${topColor}70`,
    `${color}68`,
    `${color}A8`,
    `${color}E8`,
    lightenColor(fringeColor, 0.3),
    `${fringeColor}00`,
  ];
  return (
    <Group {...transform}>
      <Gradient colors={colors}>
        {createRange(width).map((index) => {
          const progress = index / width;
          const ripple = progress * 11 + phase;
          const x = index + Math.cos(ripple) * Math.sin(progress * Math.PI) * width * 0.045;
          const y = (Math.sin(ripple) + Math.sin(progress * 4 + phase) * 0.6) * amplitude;
          const rayHeight = height * (0.86 + Math.sin(index / 7) * 0.06 + random() * 0.1);
          return (
            <rect
              key={index}
              x={x - 2.5}
              y={y - rayHeight * 0.86}
              width={5}
              height={rayHeight}
              fillOpacity={0.2 + random() * 0.22}
            />
          );
        })}
      </Gradient>
    </Group>
  );
}
