import type { ReactElement } from 'react';
import { Mottling } from '../bodies/surface';
import { createRange } from '../core/geometry';
import { Group } from '../core/Group';
import { Clip, Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import type { BodyProps } from '../core/Sphere';

type StarProps = BodyProps & {
  /** `#RRGGBB`. */
  color?: string;
  hasSpikes?: boolean;
  /** Outer radius of the glow and the spikes, in star radii. */
  glowScale?: number;
};

export function Star({
  x,
  y,
  radius,
  tilt,
  color = PALETTE.gold,
  hasSpikes,
  glowScale = 2.2,
}: StarProps): ReactElement {
  return (
    <Group x={x} y={y} scale={radius / 100} rotation={tilt}>
      <Glow radius={glowScale * 100} color={color} opacity={1} />
      <circle r={128} fill={color} fillOpacity={0.14} />
      <circle r={113} fill={color} fillOpacity={0.3} />
      {hasSpikes && (
        <Gradient colors={[PALETTE.white, color, `${color}55`]} direction="horizontal">
          {createRange(4).map((index) => (
            <path key={index} d={`M60-50Q92-8 ${glowScale * 100} 0 92 8 60 50Z`} transform={`rotate(${index * 90})`} />
          ))}
        </Gradient>
      )}
      <circle r={100} fill={color} />
      <Clip shape={<circle r={100} />}>
        <Gradient colors={['#FFFFFFE6', '#FFFFFFA0', '#FFFFFF50', '#FFFFFF00']} direction="radial">
          <circle r={100} />
        </Gradient>
        <Mottling seed={4} count={46} maxRadius={11} color={color} opacity={0.3} />
        <Mottling seed={9} count={70} maxRadius={5} color={PALETTE.white} opacity={0.2} />
      </Clip>
    </Group>
  );
}
