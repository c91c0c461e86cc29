import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import type { BodyProps } from '../core/Sphere';
import { getBlobPath, scatterPoints } from './shapes';

export type TailedBodyProps = BodyProps & {
  /** In frame units. */
  tailLength?: number;
  /** Direction in which the tail points, in degrees clockwise from the positive x axis. */
  tailAngle?: number;
};

/** `radius` is that of the coma. Without `tailAngle`, the tails point away from `lightAngle`. */
export function Comet({
  x,
  y,
  radius,
  lightAngle = 145,
  tailLength = radius * 9,
  tailAngle = lightAngle + 180,
}: TailedBodyProps): ReactElement {
  const length = (tailLength / radius) * 10;
  return (
    <Group x={x} y={y} scale={radius / 10} rotation={tailAngle}>
      <g transform={`scale(${length / 100} 1)`}>
        <Gradient colors={['#FFF3D6DD', '#FFD98A88', '#FFB86B00']} direction="horizontal">
          <path d="M0-9Q52-10 98 12 92 34 74 44 40 14 0 10Z" />
          <path d="M0-4Q48-2 86 22L78 31Q42 8 0 6Z" />
        </Gradient>
        <Gradient colors={['#C9FAFFEE', '#4CC3FF99', '#4C8DFF00']} direction="horizontal">
          <path d="M0-10 100-15V3L0 8Z" />
          <path d="M0-6 104-10 0-2ZM0-2 108-3 0 3Z" />
        </Gradient>
        {scatterPoints(3, 16, 24).map((grain, index) => (
          <ellipse
            key={index}
            cx={52 + grain.x * 1.5}
            cy={9 + grain.y * 0.6 + grain.x * 0.3}
            rx={((0.3 + grain.weight * 0.6) * 100) / length}
            ry={0.3 + grain.weight * 0.6}
            fill={PALETTE.white}
            fillOpacity={0.7}
          />
        ))}
      </g>
      <Glow radius={21} color={PALETTE.cyan} />
      <circle r={10} fill="#B5F5FF" />
      <circle r={7.6} fill={PALETTE.white} />
      <path d={getBlobPath({ seed: 4, radius: 3.8, roughness: 0.7, pointCount: 8 })} fill="#B3C4EC" />
    </Group>
  );
}
