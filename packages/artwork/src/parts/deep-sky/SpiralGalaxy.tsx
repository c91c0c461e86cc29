import type { ReactElement } from 'react';
import { getSmoothPath } from '../bodies/shapes';
import { createRandom, createRange, getPolarPoint, type Point } from '../core/geometry';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import type { BodyProps } from '../core/Sphere';
import { StarCluster } from './StarCluster';

const ARM_SWEEP_DEGREES = 400;
const ARM_SAMPLE_COUNT = 36;
const STAR_COLORS = [PALETTE.white, '#BFE9FF', PALETTE.white, '#FF9AD5', '#BFE9FF'];

/** `progress` runs from 0 at the core to 1 at the tip. */
function getArmPoint(progress: number, radialOffset: number): Point {
  return getPolarPoint(13 + 79 * progress ** 1.3 + radialOffset, progress * ARM_SWEEP_DEGREES);
}

function getArmPath(halfWidth: number, radialOffset = 0): string {
  const random = createRandom(halfWidth);
  const getEdge = (side: number): Point[] =>
    createRange(ARM_SAMPLE_COUNT + 1).map((index) => {
      const progress = index / ARM_SAMPLE_COUNT;
      const taper = Math.sin(progress * Math.PI) ** 0.7;
      return getArmPoint(progress, (radialOffset + side * halfWidth * (0.8 + random() * 0.4)) * taper);
    });
  return getSmoothPath([...getEdge(1), ...getEdge(-1).reverse()]);
}

function Arm({ seed, color, halfWidth }: { seed: number; color: string; halfWidth: number }): ReactElement {
  const random = createRandom(seed);
  return (
    <g>
      <path d={getArmPath(halfWidth * 1.6)} fill={color} fillOpacity={0.25} />
      <path d={getArmPath(halfWidth)} fill={color} fillOpacity={0.65} />
      <path d={getArmPath(halfWidth * 0.42)} fill="#E4E6FF" fillOpacity={0.65} />
      <path d={getArmPath(halfWidth * 0.12, -halfWidth * 0.6)} fill={PALETTE.shadow} fillOpacity={0.4} />
      {createRange(110).map((index) => {
        const { x, y } = getArmPoint(random() ** 0.7, (random() - 0.5) * halfWidth * 2.4);
        return (
          <circle
            key={index}
            cx={x}
            cy={y}
            r={0.35 + random() ** 3 * 1.4}
            fill={STAR_COLORS[index % STAR_COLORS.length]}
          />
        );
      })}
    </g>
  );
}

type SpiralGalaxyProps = BodyProps & {
  /** Degrees: 0 is face-on, 90 is edge-on. */
  inclination?: number;
  armCount?: number;
  color?: string;
  hasBar?: boolean;
  seed?: number;
};

export function SpiralGalaxy({
  x,
  y,
  radius,
  tilt,
  inclination = 0,
  armCount = 2,
  color = PALETTE.violet,
  hasBar,
  seed = 1,
}: SpiralGalaxyProps): ReactElement {
  const axisRatio = Math.max(0.07, Math.cos((inclination * Math.PI) / 180));
  return (
    <Group x={x} y={y} scale={radius / 100} rotation={tilt}>
      <g transform={`scale(1 ${axisRatio})`}>
        <Glow radius={108} color={color} opacity={1} />
        <Glow radius={74} color={PALETTE.pink} />
        <StarCluster radius={100} seed={seed} starCount={260} maxStarRadius={0.8} />
        {createRange(armCount).map((index) => (
          <Group key={index} rotation={(index * 360) / armCount}>
            <path
              d={getArmPath(20 / armCount)}
              transform={`rotate(${180 / armCount}) scale(0.94)`}
              fill="#5F8DFF"
              fillOpacity={0.38}
            />
            <Arm seed={seed + index} color={color} halfWidth={2 + 16 / armCount} />
          </Group>
        ))}
      </g>
      <g transform={`scale(1 ${0.3 + axisRatio * 0.7})`}>
        <Glow radius={48} color="#FFC98A" opacity={1} />
        <ellipse rx={hasBar ? 27 : 17} ry={hasBar ? 11 : 17} fill="#FFE3A8" fillOpacity={0.75} />
        <ellipse rx={hasBar ? 16 : 10} ry={hasBar ? 7 : 10} fill="#FFFAE8" />
      </g>
    </Group>
  );
}
