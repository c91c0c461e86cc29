import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../core/Group';
import { Glow, Gradient } from '../../core/paint';
import { PALETTE } from '../../core/palette';
import { Sparkle } from '../../core/sky';
import { darkenColor, lightenColor } from '../../scenery/colors';

const CRYSTALS = [
  { x: 152, y: 112, scale: 0.7, rotation: -16 },
  { x: 182, y: 116, scale: 1.1, rotation: -6 },
  { x: 206, y: 117, scale: 0.8, rotation: 14 },
  { x: 244, y: 113, scale: 0.9, rotation: 8 },
];
const GROUND_OUTLINE = 'M0 28Q34 26 56 0 66-4 70 10 92 124 200 124T330 10Q334-4 344 0 366 26 400 28';

/** A cutaway of a polar crater with ice on its floor, 400 × 190 units. The origin is at the left edge, level with the rim. */
export function IceCrater({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={[darkenColor(color, 0.72), PALETTE.deepShadow, PALETTE.navy]}>
        <path d="M58 2Q200-22 342 2V130H58Z" />
      </Gradient>
      <path
        d="M58 1Q200-24 342 1L334 13 300 3 272 8 236-2 200 4 160-2 128 6 100 2 66 11Z"
        fill={lightenColor(color, 0.5)}
      />
      <Glow x={200} y={104} radius={100} color={PALETTE.sky} opacity={0.6} />
      <ellipse cx={200} cy={116} rx={88} ry={16} fill={PALETTE.sky} />
      {CRYSTALS.map((crystal) => (
        <Group key={crystal.x} {...crystal}>
          <path d="M-13 0-15-22-2-36 13-25 14 0Z" fill={PALETTE.cyan} />
          <path d="M-13 0-15-22-2-36-1 0Z" fill="#DDFBFF" />
        </Group>
      ))}
      <Sparkle x={222} y={72} radius={7} />
      <Sparkle x={150} y={74} />
      <Sparkle x={268} y={84} radius={4} />
      <Gradient colors={[darkenColor(color, 0.15), darkenColor(color, 0.7)]}>
        <path d={`${GROUND_OUTLINE}V190H0Z`} />
      </Gradient>
      <path d="M0 28Q34 26 56 0M331 8Q334-4 344 0" fill="none" stroke={PALETTE.cream} strokeWidth={4} />
      <path
        d="M22 70h22M40 118h26M14 142h16M96 150h30M352 76h24M328 122h30M270 152h28"
        fill="none"
        stroke={darkenColor(color)}
        strokeWidth={7}
        opacity={0.4}
      />
    </Group>
  );
}
