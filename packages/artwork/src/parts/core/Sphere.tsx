import type { ReactElement, ReactNode } from 'react';
import { Group } from './Group';
import { Clip } from './paint';
import { PALETTE } from './palette';

const UPPER_LEFT_DEGREES = 217;

export type BodyProps = {
  x?: number;
  y?: number;
  radius: number;
  /** Degrees clockwise by which the surface is turned. The shading does not turn with it. */
  tilt?: number;
  /** Direction toward the light, in degrees clockwise from the positive x axis: 180 is left, 270 is up. */
  lightAngle?: number;
  /** `half` draws a day and a night hemisphere, for diagrams. */
  shading?: 'crescent' | 'half' | 'none';
};

type SphereProps = BodyProps & {
  color: string;
  haloColor?: string;
  /** Surface features, drawn on a disc of radius 100 around the origin. */
  children?: ReactNode;
};

function getOutsideCirclePath(x: number, y: number, radius: number): string {
  return `M-160-160H160V160H-160ZM${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

export function Sphere(props: SphereProps): ReactElement {
  const { x, y, radius, tilt, lightAngle = UPPER_LEFT_DEGREES, shading = 'crescent', color, haloColor = color } = props;
  return (
    <Group x={x} y={y} scale={radius / 100}>
      <circle r={122} fill={haloColor} opacity={0.08} />
      <circle r={110} fill={haloColor} opacity={0.16} />
      <Clip shape={<circle r={100} />}>
        <circle r={100} fill={color} />
        <Group rotation={tilt}>{props.children}</Group>
        {shading === 'crescent' && (
          <g transform={`rotate(${lightAngle - UPPER_LEFT_DEGREES})`} fillRule="evenodd">
            <path d={getOutsideCirclePath(-36, -27, 112)} fill={PALETTE.shadow} fillOpacity={0.2} />
            <path d={getOutsideCirclePath(-20, -15, 108)} fill={PALETTE.deepShadow} fillOpacity={0.3} />
            <path d={getOutsideCirclePath(5, 3.75, 101)} fill={PALETTE.white} fillOpacity={0.38} />
          </g>
        )}
        {shading === 'half' && (
          <g transform={`rotate(${lightAngle - 180})`}>
            <rect x={-7} y={-101} width={110} height={202} fill={PALETTE.shadow} fillOpacity={0.3} />
            <rect x={2} y={-101} width={101} height={202} fill={PALETTE.deepShadow} fillOpacity={0.68} />
          </g>
        )}
      </Clip>
    </Group>
  );
}
