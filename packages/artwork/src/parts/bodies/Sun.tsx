import type { ReactElement } from 'react';
import { getPolarPoint } from '../core/geometry';
import { Group } from '../core/Group';
import { Clip, Glow, Gradient } from '../core/paint';
import type { BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { Mottling } from './surface';

type SunProps = BodyProps & {
  hasSpots?: boolean;
  hasProminences?: boolean;
  /** Outer radius of the glow, in solar radii. */
  coronaScale?: number;
};

const SUNSPOTS = [
  { x: 36, y: -26, radius: 10 },
  { x: 54, y: -18, radius: 5.5 },
  { x: 21, y: -33, radius: 3.5 },
  { x: -42, y: 30, radius: 8 },
  { x: -26, y: 38, radius: 4.5 },
];

function Prominence({ angle, scale }: { angle: number; scale: number }): ReactElement {
  return (
    <Group {...getPolarPoint(96, angle)} rotation={angle + 90} scale={scale}>
      <path d="M-13 2C-27-36 25-40 13 2" fill="none" stroke="#FF6A3D" strokeWidth={7} />
      <path d="M-13 2C-25-34 23-38 13 2M-6 2C-13-20 12-22 6 2" fill="none" stroke="#FFB13D" strokeWidth={2.4} />
    </Group>
  );
}

export function Sun({ x, y, radius, tilt, hasSpots, hasProminences, coronaScale = 1.9 }: SunProps): ReactElement {
  const coronaDepth = Math.min(32, (coronaScale - 1) * 80);
  return (
    <Group x={x} y={y} scale={radius / 100} rotation={tilt}>
      <Glow radius={coronaScale * 100} color="#FF9A3D" opacity={1} />
      <path
        d={getBlobPath({ seed: 2, radius: 100 + coronaDepth, roughness: 0.07, pointCount: 36 })}
        fill="#FF6A3D"
        fillOpacity={0.28}
      />
      <path
        d={getBlobPath({ seed: 5, radius: 100 + coronaDepth * 0.45, roughness: 0.06, pointCount: 44 })}
        fill="#FF8A2E"
        fillOpacity={0.55}
      />
      {hasProminences && (
        <>
          <Prominence angle={-42} scale={1.1} />
          <Prominence angle={62} scale={0.7} />
          <Prominence angle={200} scale={0.85} />
        </>
      )}
      <Gradient colors={['#FFF8C9', '#FFEC8A', '#FFD84D', '#FFC233', '#FF9A2B']} direction="radial">
        <circle r={100} />
      </Gradient>
      <Clip shape={<circle r={100} />}>
        <Mottling seed={3} count={90} maxRadius={7.5} color="#FF9420" opacity={0.2} />
        <Mottling seed={8} count={170} maxRadius={3.6} color="#FFFBD9" opacity={0.34} />
      </Clip>
      {hasSpots &&
        SUNSPOTS.map((spot, seed) => (
          <g key={seed}>
            <path d={getBlobPath({ ...spot, seed })} fill="#EE7A22" />
            <path d={getBlobPath({ ...spot, seed, radius: spot.radius * 0.55 })} fill="#7E2A33" />
          </g>
        ))}
    </Group>
  );
}
