import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';

/** The origin is the center of the bulb. `columnHeight` is from 0 to 84. */
export function Thermometer({
  color,
  columnHeight,
  ...transform
}: TransformProps & { color: string; columnHeight: number }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0V-84" stroke={PALETTE.white} strokeWidth={20} />
      <circle r={18} fill={PALETTE.white} />
      <circle r={12} fill={color} />
      <path d={`M0 0V${-columnHeight}`} stroke={color} strokeWidth={9} />
      <path d="M5-36H9M5-52H9M5-68H9" stroke={PALETTE.darkMetal} strokeWidth={2} />
    </Group>
  );
}
