import type { ReactElement, ReactNode } from 'react';
import { createRandom, createRange, type Point } from '../core/geometry';
import { PALETTE } from '../core/palette';
import { getBlobPath, getSmoothPath, scatterPoints } from './shapes';

type SurfacePatchProps = Point & { children: ReactNode };

/** Moves children to a point of a sphere of radius 100 and foreshortens them toward its limb. */
export function SurfacePatch({ x, y, children }: SurfacePatchProps): ReactElement {
  const angle = (Math.atan2(y, x) * 180) / Math.PI;
  const radialScale = Math.sqrt(Math.max(0.12, 1 - (x * x + y * y) / 11000));
  return (
    <g transform={`translate(${x} ${y}) rotate(${angle}) scale(${radialScale} 1) rotate(${-angle})`}>{children}</g>
  );
}

export type CraterColors = { rim: string; wall: string; floor: string };

type CraterProps = Point & { radius: number; colors: CraterColors };

export function Crater({ x, y, radius, colors }: CraterProps): ReactElement {
  return (
    <SurfacePatch x={x} y={y}>
      <circle cx={radius * 0.06} cy={radius * 0.06} r={radius * 1.17} fill={colors.rim} />
      <circle r={radius} fill={colors.wall} />
      <circle cx={radius * 0.15} cy={radius * 0.13} r={radius * 0.8} fill={colors.floor} />
      {radius > 8 && <circle cx={radius * 0.1} cy={radius * 0.1} r={radius * 0.14} fill={colors.rim} />}
    </SurfacePatch>
  );
}

type FieldProps = { seed: number; count: number; maxRadius: number };

export function CraterField({ seed, count, maxRadius, colors }: FieldProps & { colors: CraterColors }): ReactElement {
  return (
    <g>
      {scatterPoints(seed, count, 97).map(({ x, y, weight }, index) => (
        <Crater key={index} x={x} y={y} radius={maxRadius * (0.22 + 0.78 * weight ** 2.4)} colors={colors} />
      ))}
    </g>
  );
}

type MottlingProps = FieldProps & { color: string; opacity?: number };

export function Mottling({ seed, count, maxRadius, color, opacity = 0.5 }: MottlingProps): ReactElement {
  return (
    <g fill={color} fillOpacity={opacity}>
      {scatterPoints(seed, count, 98).map(({ x, y, weight }, index) => (
        <SurfacePatch key={index} x={x} y={y}>
          <path
            d={getBlobPath({
              seed: seed + index,
              radius: maxRadius * (0.35 + 0.65 * weight),
              roughness: 0.6,
              pointCount: 8,
            })}
          />
        </SurfacePatch>
      ))}
    </g>
  );
}

type RayCraterProps = Point & { radius: number; rayLength: number };

export function RayCrater({ x, y, radius, rayLength }: RayCraterProps): ReactElement {
  const random = createRandom(x + y);
  return (
    <g transform={`translate(${x} ${y})`} fill={PALETTE.white}>
      {createRange(13).map((index) => (
        <path
          key={index}
          d={`M0 ${-radius * 0.5}L${rayLength * (0.4 + random() * 0.6)} 0 0 ${radius * 0.5}Z`}
          transform={`rotate(${index * 27.7 + random() * 16})`}
          fillOpacity={0.45}
        />
      ))}
      <circle r={radius * 1.25} fillOpacity={0.9} />
      <circle r={radius * 0.72} fill={PALETTE.shadow} fillOpacity={0.22} />
    </g>
  );
}

/** A band's color fills the disc from its `y` down to the next band. */
export type CloudBand = [y: number, color: string];

/** Curves a line of latitude as seen from slightly north of the equator. */
function getLatitudeY(x: number, centerY: number): number {
  return centerY - (x * x) / 1100;
}

type CloudBandsProps = { bands: CloudBand[]; waveHeight: number; streakCount: number };

export function CloudBands({ bands, waveHeight, streakCount }: CloudBandsProps): ReactElement {
  const random = createRandom(bands.length);
  return (
    <g>
      {bands.map(([y, color], bandIndex) => {
        const edge = createRange(19).map((index) => {
          const x = index * 13 - 117 + random() * 6;
          return { x, y: getLatitudeY(x, y) + (-1) ** index * waveHeight * random() };
        });
        const upperColor = bands[bandIndex - 1]?.[1] ?? color;
        return (
          <g key={y}>
            <path d={getSmoothPath([...edge, { x: 150, y: 150 }, { x: -150, y: 150 }])} fill={color} />
            {createRange(streakCount).map((index) => {
              const isAbove = (index + bandIndex) % 2 === 0;
              const left = -104 + ((index + random() * 0.7) * 190) / streakCount;
              const right = left + 10 + random() * 24;
              const streakY = y + (isAbove ? -1 : 1) * (3.4 + random() * 2.2);
              return (
                <path
                  key={index}
                  d={`M${left} ${getLatitudeY(left, streakY)}L${right} ${getLatitudeY(right, streakY)}`}
                  stroke={isAbove ? color : upperColor}
                  strokeWidth={1.4 + random() * 2}
                  strokeOpacity={0.75}
                />
              );
            })}
          </g>
        );
      })}
    </g>
  );
}
