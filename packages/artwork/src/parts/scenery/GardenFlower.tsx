import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { mixColors } from './colors';

/** 130 high, with the origin at the base of its stem. */
export function GardenFlower({
  color = PALETTE.gold,
  ...transform
}: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0Q6-50 0-96" fill="none" stroke="#1F9C6C" strokeWidth={5} />
      <path d="M2-26Q-26-22-34-52-6-54 2-26ZM4-40Q32-36 38-64 10-66 4-40Z" fill="#35C27F" />
      {createRange(14).map((index) => (
        <Group key={index} y={-96} rotation={(index * 360) / 14}>
          <path
            d="M0-10Q-12-24 0-36 12-24 0-10Z"
            fill={index % 2 === 0 ? color : mixColors(color, PALETTE.orange, 0.35)}
          />
        </Group>
      ))}
      <circle cy={-96} r={15} fill="#8A4A36" />
      <path d="M-6-101h.1M2-104h.1M-1-95h.1M7-97h.1M-7-92h.1M3-89h.1" fill="none" stroke="#C98555" strokeWidth={3.2} />
    </Group>
  );
}
