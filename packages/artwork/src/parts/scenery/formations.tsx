// Each formation has its origin at the center of its base.
import type { ReactElement } from 'react';
import { createRandom, createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

type FormationProps = TransformProps & { color: string; accentColor: string };

/** 184 × 84 units. `accentColor` flows from the summit. */
export function Volcano({ color, accentColor, ...transform }: FormationProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-92 0Q-44-24-22-78H22Q44-24 92 0Q0 16-92 0Z" fill={color} />
      <path
        d="M-22-78H22L31-57Q28-46 21-56Q15-62 14-44Q13-30 6-34Q2-38 1-52Q-4-60-8-46L-14-20Q-21-10-23-22L-19-52Q-24-56-29-48Q-37-42-33-54Z"
        fill={accentColor}
      />
      <path d="M10-78H22Q44-24 92 0Q62 6 34 7Q20-30 10-78Z" fill={PALETTE.shadow} opacity={0.26} />
      <path d="M-70-6Q-52-18-42-32M-44-4-36-16" stroke={PALETTE.white} strokeWidth={3} opacity={0.25} fill="none" />
      <ellipse cy={-78} rx={22} ry={6} fill={accentColor} />
      <ellipse cy={-78} rx={15} ry={3.4} fill={PALETTE.cream} />
    </Group>
  );
}

/** An umbrella of spray, 170 × 150 units. */
export function Plume({ color, accentColor, ...transform }: FormationProps): ReactElement {
  const random = createRandom(3);
  return (
    <Group {...transform}>
      <Glow y={-92} radius={78} color={color} opacity={0.6} />
      <Gradient colors={[`${color}E6`, `${color}66`, `${color}00`]}>
        <path d="M-84-56C-76-176 76-176 84-56Z" />
      </Gradient>
      {[-68, -46, -24, 24, 46, 68].map((reach) => (
        <path
          key={reach}
          d={`M0 0C${reach * 0.1}-150 ${reach * 0.8}-160 ${reach}${Math.abs(reach) * 0.6 - 124}`}
          fill="none"
          stroke={color}
          strokeWidth={5}
        />
      ))}
      <path d="M-5 0Q-4-70-13-118Q0-140 13-118Q4-70 5 0Z" fill={accentColor} />
      {createRange(26).map((index) => (
        <circle
          key={index}
          cx={random() * 156 - 78}
          cy={-34 - random() * 76}
          r={1.2 + random() * 2.4}
          fill={index % 2 ? color : accentColor}
        />
      ))}
    </Group>
  );
}

const SHARDS = [
  { x: -34, scale: 0.74, lean: -1 },
  { x: 36, scale: 0.82, lean: 0.9 },
  { x: 0, scale: 1, lean: 0 },
  { x: -58, scale: 0.44, lean: -1.8 },
  { x: 60, scale: 0.4, lean: 2 },
  { x: 18, scale: 0.36, lean: 0.8 },
];
const SHARD_SHAPES = {
  crystal: { outline: 'M-15 4-22-104 0-134 22-104 15 4Z', facet: 'M4 4 6-100 0-134 22-104 15 4Z', leanDegrees: 15 },
  blade: { outline: 'M-26 4Q-12-70 0-166Q14-70 26 4Z', facet: 'M6 4 0-166Q14-70 26 4Z', leanDegrees: 2 },
};

/** A cluster of crystals or blades, 180 × 166 units. */
export function Shards({
  shape,
  color,
  accentColor,
  ...transform
}: FormationProps & { shape: keyof typeof SHARD_SHAPES }): ReactElement {
  const { outline, facet, leanDegrees } = SHARD_SHAPES[shape];
  return (
    <Group {...transform}>
      {SHARDS.map(({ x, scale, lean }) => (
        <Group key={x} x={x} y={4 - 6 * scale} scale={scale} rotation={lean * leanDegrees}>
          <path d={outline} fill={color} stroke={color} strokeWidth={3} />
          <path d={facet} fill={accentColor} stroke={accentColor} strokeWidth={3} />
          <path d="M-8-30-6-80" stroke={PALETTE.white} strokeWidth={4} opacity={0.7} />
        </Group>
      ))}
    </Group>
  );
}

/** A tilted block with sheer sides, 176 × 108 units. `accentColor` is its top. */
export function Slab({
  color,
  accentColor,
  stripeColor,
  ...transform
}: FormationProps & { stripeColor?: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-86 0-74-78-24-60 34-62 78-80 88-2 36 8-28 7Z" fill={color} />
      <path
        d="M34-62 78-80 88-2 36 8ZM-24-60-6-61-12 7H-28ZM-58-72-50-69-56 3-66 2Z"
        fill={PALETTE.shadow}
        opacity={0.26}
      />
      <path d="M-74-78-30-102 40-106 78-80 34-62-24-60Z" fill={accentColor} stroke={accentColor} strokeWidth={4} />
      {stripeColor && (
        <path d="M-34-98 14-62 12 5M30-104-40-67-43 3" fill="none" stroke={stripeColor} strokeWidth={5} />
      )}
      <path d="M-78 8-70-12-52-14-44 10ZM48 11 56-5 70-3 74 9Z" fill={accentColor} />
    </Group>
  );
}
