import type { ReactElement } from 'react';
import { createRandom, createRange } from '../../core/geometry';
import { Group, type TransformProps } from '../../core/Group';
import { darkenColor, lightenColor } from '../../scenery/colors';
import { Hills, Rock } from '../../scenery/terrain';

/** A flat-topped hill, 170 × 70 units. The origin is the center of its base. */
export function Mesa({ color = '#D9714E', ...transform }: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-85 0-52-28-42-66-34-70H26L36-62 46-28 85 0Z" fill={color} />
      <path
        d="M-42-54H20M-46-42H4M-50-28H24"
        fill="none"
        stroke={lightenColor(color)}
        strokeWidth={2.5}
        opacity={0.6}
      />
      <path d="M14-70H26L36-62 46-28 85 0H30L18-30Z" fill={darkenColor(color)} />
    </Group>
  );
}

/** Dunes and scattered stones from the horizon at `y` to the bottom of a scene. */
export function MarsDesert({ y, seed }: { y: number; seed: number }): ReactElement {
  const random = createRandom(seed);
  const depth = 440 - y;
  return (
    <g>
      <Hills y={y} seed={seed} height={14} color="#E8804F" />
      <Hills y={y + depth * 0.36} seed={seed + 1} height={22} color="#D65F3C" />
      <Hills y={y + depth * 0.85} seed={seed + 2} height={18} color="#B4463A" />
      {createRange(20).map((index) => (
        <Rock
          key={index}
          x={random() * 400}
          y={y + 8 + (index / 20) * (depth - 10)}
          scale={0.1 + (random() * index) / 60}
          color="#A8483A"
        />
      ))}
    </g>
  );
}
