import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

const PUFFS = [
  { x: -62, y: -34, radius: 28 },
  { x: 60, y: -38, radius: 31 },
  { x: -88, y: -16, radius: 20 },
  { x: 90, y: -15, radius: 19 },
  { x: -30, y: -17, radius: 21 },
  { x: 28, y: -18, radius: 22 },
  { x: -58, y: -10, radius: 17 },
  { x: 60, y: -9, radius: 17 },
  { x: 0, y: -8, radius: 16 },
];

type SmokeCloudProps = TransformProps & { color?: string; shadowColor?: string };

/** A launch cloud about 220 units wide and 70 high, with its origin on the ground under the rocket. */
export function SmokeCloud({
  color = PALETTE.white,
  shadowColor = '#D5CCF7',
  ...transform
}: SmokeCloudProps): ReactElement {
  return (
    <Group {...transform}>
      {PUFFS.map(({ x, y, radius }, index) => (
        <Group key={index} x={x} y={y}>
          <circle r={radius} fill={shadowColor} />
          <circle cx={-radius * 0.09} cy={-radius * 0.12} r={radius * 0.85} fill={color} />
        </Group>
      ))}
    </Group>
  );
}
