import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Arrow } from './Arrow';

type LightRaysProps = {
  /** The middle of the beam's starting edge. */
  x: number;
  y: number;
  length: number;
  /** Direction of travel, in degrees clockwise from the positive x axis. */
  angle?: number;
  count?: number;
  spacing?: number;
  /** Degrees between neighboring rays. 0 keeps them parallel. */
  spread?: number;
  color?: string;
  width?: number;
};

export function LightRays({
  x,
  y,
  length,
  angle,
  count = 3,
  spacing = 24,
  spread = 0,
  color = PALETTE.gold,
  width = 3,
}: LightRaysProps): ReactElement {
  return (
    <Group x={x} y={y} rotation={angle}>
      {createRange(count).map((index) => {
        const offset = index - (count - 1) / 2;
        return (
          <Group key={index} y={offset * spacing} rotation={offset * spread}>
            <path d={`M0 0H${length}`} stroke={color} strokeWidth={width * 3.4} strokeOpacity={0.16} />
            <Arrow from={{ x: 0, y: 0 }} to={{ x: length, y: 0 }} color={color} width={width} />
          </Group>
        );
      })}
    </Group>
  );
}
