import type { ReactElement } from 'react';
import { createRange, getPolarPoint } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

export const FOIL_SHADE = '#E8962E';
const CELL_COLORS = ['#4F8BFF', '#2A46C4'];
const CELL_LINE_COLOR = '#A9CCFF';

type SolarWingProps = TransformProps & { length: number; width: number; panelCount?: number; colors?: string[] };

/** Extends from its hinge at the origin along the positive x axis. */
export function SolarWing({
  length,
  width,
  panelCount = 3,
  colors = CELL_COLORS,
  ...transform
}: SolarWingProps): ReactElement {
  const pitch = length / panelCount;
  const panelLength = pitch - 1.6;
  return (
    <Group {...transform}>
      <path d={`M0 0H${length - 1}`} stroke={PALETTE.metal} strokeWidth={2} />
      {createRange(panelCount).map((index) => (
        <Group key={index} x={index * pitch + 1.6} y={-width / 2}>
          <Gradient colors={colors} direction="diagonal">
            <rect width={panelLength} height={width} rx={1.4} />
          </Gradient>
          <path
            d={`M0 ${width / 3}H${panelLength}M0 ${(width * 2) / 3}H${panelLength}M${panelLength / 2} 0V${width}`}
            stroke={PALETTE.white}
            strokeWidth={0.6}
            opacity={0.4}
          />
        </Group>
      ))}
    </Group>
  );
}

/** A ten-sided folding array of radius 40. */
export function SolarFan(transform: TransformProps): ReactElement {
  const corners = createRange(10).map((index) => getPolarPoint(40, index * 36));
  return (
    <Group {...transform}>
      <Gradient colors={CELL_COLORS} direction="diagonal">
        <polygon points={corners.map(({ x, y }) => `${x},${y}`).join(' ')} />
      </Gradient>
      {[18, 28].map((radius) => (
        <circle key={radius} r={radius} fill="none" stroke={CELL_LINE_COLOR} strokeWidth={0.5} />
      ))}
      <path d={corners.map(({ x, y }) => `M0 0L${x} ${y}`).join('')} stroke={CELL_LINE_COLOR} />
      <circle r={6} fill={PALETTE.gold} />
    </Group>
  );
}

/** An antenna of radius 50, seen from the side and above. It points up from the origin. */
export function AntennaDish(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={[PALETTE.metal, PALETTE.darkMetal]} direction="horizontal">
        <path d="M-50-24Q-34 2 0 2T50-24Z" />
      </Gradient>
      <ellipse cy={-25} rx={50} ry={15} fill={PALETTE.white} />
      <Gradient colors={[PALETTE.metal, PALETTE.white]} direction="horizontal">
        <ellipse cy={-24.5} rx={44} ry={11.5} />
      </Gradient>
      <path d="M-24-24 0-55 24-24M0-55V-19" fill="none" stroke={PALETTE.darkMetal} strokeWidth={2} />
      <ellipse cy={-55} rx={7} ry={3.5} fill={PALETTE.gold} />
    </Group>
  );
}

type BoxProps = TransformProps & { width: number; height: number };

/** A foil-wrapped body, centered on the origin. */
export function FoilBox({
  width,
  height,
  colors = [PALETTE.gold, FOIL_SHADE],
  ...transform
}: BoxProps & { colors?: string[] }): ReactElement {
  return (
    <Group {...transform}>
      <g transform={`scale(${width / 40} ${height / 40})`}>
        <Gradient colors={colors} direction="diagonal">
          <rect x={-20} y={-20} width={40} height={40} rx={4} />
        </Gradient>
        <path d="M-17-17H-2L-17-4ZM-10 4 4-6 1 9ZM-17 10-8 17H-17Z" fill={PALETTE.white} opacity={0.28} />
        <path d="M9-20H16Q20-20 20-16V16Q20 20 16 20H9Z" fill={PALETTE.shadow} opacity={0.25} />
      </g>
    </Group>
  );
}

/** A horizontal pressurized cylinder, centered on the origin. */
export function StationModule({ width, height, ...transform }: BoxProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={[PALETTE.white, PALETTE.lightMetal, PALETTE.darkMetal]}>
        <rect x={-width / 2} y={-height / 2} width={width} height={height} rx={height * 0.3} />
      </Gradient>
      <path
        d={`M${-width * 0.3} ${-height / 2}v${height}M${width * 0.3} ${-height / 2}v${height}`}
        stroke={PALETTE.midMetal}
        strokeWidth={height * 0.07}
        strokeLinecap="butt"
      />
      <circle r={height * 0.15} fill={PALETTE.blue} />
    </Group>
  );
}

/** A lattice beam from the origin along the positive x axis. */
export function Truss({
  length,
  width = 5,
  ...transform
}: TransformProps & { length: number; width?: number }): ReactElement {
  const bayCount = Math.round(length / width / 1.6);
  const halfBayLength = length / bayCount / 2;
  const braces = `l${halfBayLength} ${width}l${halfBayLength} ${-width}`.repeat(bayCount);
  return (
    <Group {...transform}>
      <path
        d={`M0 ${width / 2}h${length}M0 ${-width / 2}h${length}M0 ${-width / 2}${braces}`}
        fill="none"
        stroke={PALETTE.metal}
        strokeWidth={width * 0.22}
      />
    </Group>
  );
}
