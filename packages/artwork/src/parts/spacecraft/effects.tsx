import type { ReactElement } from 'react';
import { createRange, getPolarPoint } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

type RadioWavesProps = TransformProps & { count?: number; spacing?: number; halfAngle?: number; color?: string };

/** Arcs that spread from the origin along the positive x axis. */
export function RadioWaves({
  count = 4,
  spacing = 14,
  halfAngle = 26,
  color = PALETTE.cyan,
  ...transform
}: RadioWavesProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(count).map((index) => {
        const radius = (index + 1) * spacing;
        const end = getPolarPoint(radius, halfAngle);
        return (
          <path
            key={index}
            d={`M${end.x} ${-end.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`}
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeOpacity={1 - (index / count) * 0.75}
          />
        );
      })}
    </Group>
  );
}

export function DottedTrail({ path, color = PALETTE.gold }: { path: string; color?: string }): ReactElement {
  return <path d={path} fill="none" stroke={color} strokeWidth={3.2} strokeDasharray="0.5 8" />;
}

/** A thruster plume, 60 units long, that points down from the origin. */
export function ThrusterPlume(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={8} radius={20} color={PALETTE.gold} />
      <Gradient colors={[PALETTE.white, '#FFC83DCC', '#FF8A3D00']}>
        <path d="M-4 0H4L13 60H-13Z" />
      </Gradient>
    </Group>
  );
}
