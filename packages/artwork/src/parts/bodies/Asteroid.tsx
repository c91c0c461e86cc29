import type { ReactElement } from 'react';
import { getPolarPoint } from '../core/geometry';
import { Group } from '../core/Group';
import { Clip } from '../core/paint';
import { PALETTE } from '../core/palette';
import type { BodyProps } from '../core/Sphere';
import { getBlobPath, scatterPoints } from './shapes';
import { Crater, CraterField, Mottling } from './surface';

const CRATER_COLORS = { rim: '#FFFFFF38', wall: '#2A167066', floor: '#FFFFFF24' };

type AsteroidProps = BodyProps & {
  seed?: number;
  color?: string;
  /** Replaces the seeded outline. Drawn within a radius of 100 around the origin. */
  outlinePath?: string;
};

export function Asteroid({
  x,
  y,
  radius,
  tilt = 0,
  lightAngle = 217,
  shading,
  seed = 1,
  color = '#A8989C',
  outlinePath,
}: AsteroidProps): ReactElement {
  const outline = outlinePath ?? getBlobPath({ seed, radius: 94, roughness: 0.34, pointCount: 17 });
  const transform = `rotate(${tilt}) scale(1 ${outlinePath ? 1 : 0.82})`;
  const renderEdge = (offset: number, fill: string): ReactElement => {
    const shift = getPolarPoint(offset, lightAngle);
    return (
      <path
        d={`M-300-300H300V300H-300Z${outline}`}
        transform={`translate(${shift.x} ${shift.y}) ${transform}`}
        fillRule="evenodd"
        fill={fill}
        fillOpacity={0.27}
      />
    );
  };
  return (
    <Group x={x} y={y} scale={radius / 100}>
      <Clip shape={<path d={outline} transform={transform} />}>
        <circle r={120} fill={color} />
        <Mottling seed={seed + 3} count={50} maxRadius={3.6} color={PALETTE.shadow} opacity={0.18} />
        <CraterField seed={seed} count={15} maxRadius={14} colors={CRATER_COLORS} />
        {scatterPoints(seed + 1, 3, 70).map((crater, index) => (
          <Crater
            key={index}
            x={crater.x}
            y={crater.y * 0.8}
            radius={21 - index * 4}
            colors={{ ...CRATER_COLORS, floor: color }}
          />
        ))}
        {shading !== 'none' && (
          <>
            {renderEdge(36, PALETTE.shadow)}
            {renderEdge(16, PALETTE.deepShadow)}
            {renderEdge(-6, PALETTE.white)}
          </>
        )}
      </Clip>
    </Group>
  );
}
