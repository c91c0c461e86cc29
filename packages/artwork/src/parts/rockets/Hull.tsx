import type { ReactElement, ReactNode } from 'react';
import { Group } from '../core/Group';
import { Clip } from '../core/paint';
import { PALETTE } from '../core/palette';
import { LIVERY } from './livery';

export type Profile = [y: number, diameter: number][];

type HullProps = {
  x?: number;
  /** Cross sections in meters, from the bottom up. */
  profile: Profile;
  /** Adds a rounded nose from the last cross section up to this y. */
  tipY?: number;
  /** Horizontal offset of the nose's tip, for slanted booster noses. */
  tipX?: number;
  color?: string;
  bands?: [bottomY: number, topY: number, color: string][];
  /** The y of each joint line. */
  seams?: number[];
  /** Markings, clipped to the hull. */
  children?: ReactNode;
};

/** Outlines a vertical strip of the hull. `left` and `right` run from -1 (left edge) to 1 (right edge). */
function getStripPath({ profile, tipY, tipX = 0 }: HullProps, left: number, right: number): string {
  const getEdge = (side: number): string[] => profile.map(([y, diameter]) => `${(side * diameter) / 2} ${y}`);
  const leftEdge = getEdge(left).join('L');
  const rightEdge = getEdge(right).reverse().join('L');
  const topSection = profile.at(-1);
  if (tipY === undefined || !topSection) return `M${leftEdge}L${rightEdge}Z`;

  const [shoulderY, diameter] = topSection;
  const getShoulderControl = (side: number): string => `${(side * diameter) / 2} ${(shoulderY + tipY) / 2}`;
  const getTipControl = (side: number): string => `${tipX + side * diameter * 0.14} ${tipY}`;
  const leftCurve = `C${getShoulderControl(left)} ${getTipControl(left)} ${tipX} ${tipY}`;
  return `M${leftEdge}${leftCurve}C${getTipControl(right)} ${getShoulderControl(right)} ${rightEdge}Z`;
}

/** A shaded body of revolution: a stage, a fairing or a booster. Belongs inside a `Vehicle`. */
export function Hull(props: HullProps): ReactElement {
  const { x, profile, color = LIVERY.white, bands = [], seams = [], children } = props;
  const width = Math.max(...profile.map(([, diameter]) => diameter));
  const outline = getStripPath(props, -1, 1);
  return (
    <Group x={x}>
      <path d={outline} fill={color} />
      <Clip shape={<path d={outline} />}>
        {bands.map(([bottomY, topY, fill]) => (
          <rect key={bottomY} x={-width / 2} y={bottomY} width={width} height={topY - bottomY} fill={fill} />
        ))}
        {seams.map((y) => (
          <rect
            key={y}
            x={-width / 2}
            y={y}
            width={width}
            height={width * 0.04}
            fill={PALETTE.shadow}
            fillOpacity={0.2}
          />
        ))}
        {children}
      </Clip>
      <path d={getStripPath(props, 0.2, 1)} fill={PALETTE.purple} fillOpacity={0.14} />
      <path d={getStripPath(props, 0.62, 1)} fill={PALETTE.shadow} fillOpacity={0.18} />
      <path d={getStripPath(props, -0.84, -0.58)} fill={PALETTE.white} fillOpacity={0.26} />
    </Group>
  );
}

/** Two identical hulls at `-x` and `x`. */
export function BoosterPair({ x, tipX = 0, ...hull }: HullProps & { x: number }): ReactElement {
  return (
    <>
      <Hull {...hull} x={-x} tipX={-tipX} />
      <Hull {...hull} x={x} tipX={tipX} />
    </>
  );
}
