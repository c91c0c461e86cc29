import type { ReactElement } from 'react';
import { createRange, getPolarPoint } from '../core/geometry';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';

type HairLayers = {
  /** Drawn behind the body. Shapes without a fill take the hair color, and `currentColor` is the accessory color. */
  back?: ReactElement;
  /** Drawn over the face. */
  front: ReactElement;
};

const PARTED_FRINGE = <path d="M-21 3C-26-30 26-30 21 3Q17-9 4-13-6-4-18-4Z" />;
const CENTER_FRINGE = <path d="M-21 2C-25-29 25-29 21 2Q8-4 0-13-8-4-21 2Z" />;
const SIDE_HAIR = <path d="M-21 3Q-24-10-15-15-15-5-18 2ZM21 3Q24-10 15-15 15-5 18 2Z" />;

function Curls({
  ringRadius,
  curlRadius,
  spanDegrees,
}: {
  ringRadius: number;
  curlRadius: number;
  spanDegrees: number;
}): ReactElement {
  return (
    <g>
      {createRange(9).map((index) => {
        const { x, y } = getPolarPoint(ringRadius, 270 + (index / 8 - 0.5) * spanDegrees);
        return <circle key={index} cx={x} cy={y - 2} r={curlRadius} />;
      })}
    </g>
  );
}

/** Drawn for a head of radius 20 around the origin. */
const HAIR_STYLES = {
  short: { front: <path d="M-20 3Q-26-14-14-20-6-27 8-23L14-27 14-21Q25-16 20 3L16-9Q2-3-13-10Z" /> },
  spiky: {
    front: (
      <path d="M-20 3Q-24-8-20-15L-23-21-14-21-12-28-4-24 3-30 7-23 17-26 16-19Q24-12 20 3L16-8 9-11 5-7-1-11-7-7-15-10Z" />
    ),
  },
  curly: {
    back: <Curls ringRadius={20} curlRadius={9.5} spanDegrees={200} />,
    front: <Curls ringRadius={16} curlRadius={6} spanDegrees={160} />,
  },
  bob: {
    back: <path d="M-24-4C-24-30 24-30 24-4Q29 20 16 20H-16Q-29 20-24-4Z" />,
    front: <path d="M-23 8C-28-32 28-32 23 8H19L16-7H-4L-6-12-8-7H-16L-19 8Z" />,
  },
  long: {
    back: <path d="M-23-4C-23-30 23-30 23-4Q23 8 26 18 29 34 12 34H-12Q-29 34-26 18-23 8-23-4Z" />,
    front: PARTED_FRINGE,
  },
  ponytail: {
    back: (
      <>
        <path d="M-14-19C-34-34-40-10-34 4Q-32 12-37 18-18 16-21-6Z" />
        <circle cx={-18} cy={-17} r={5} fill="currentColor" />
      </>
    ),
    front: PARTED_FRINGE,
  },
  puffs: {
    back: (
      <>
        {[-1, 1].map((side) => (
          <g key={side}>
            <circle cx={side * 21} cy={-20} r={10.5} />
            <circle cx={side * 15} cy={-14} r={6.5} fill="currentColor" />
          </g>
        ))}
      </>
    ),
    front: CENTER_FRINGE,
  },
  bun: {
    back: (
      <>
        <circle cy={-28} r={9} />
        <ellipse cy={-21} rx={8} ry={3.4} fill="currentColor" />
      </>
    ),
    front: CENTER_FRINGE,
  },
  bald: { front: SIDE_HAIR },
  hijab: {
    front: (
      <path
        d="M0-25C28-25 27 8 21 17Q25 30 2 34-24 31-21 17C-27 8-28-25 0-25ZM1-13C-22-11-21 18 1 18S23-11 1-13Z"
        fillRule="evenodd"
        fill="currentColor"
      />
    ),
  },
  turban: {
    front: (
      <>
        <path d="M-21 2C-34-22-12-32 0-31 12-32 34-22 21 2Q12-9 0-12-12-9-21 2Z" fill="currentColor" />
        <path
          d="M0-12Q8-22 18-23M-21-9Q-10-22 6-28M9-16Q17-13 22-8"
          fill="none"
          stroke={PALETTE.shadow}
          strokeWidth={1.5}
          opacity={0.25}
        />
      </>
    ),
  },
  beanie: {
    front: (
      <>
        {SIDE_HAIR}
        <circle cy={-31} r={6} fill={PALETTE.cream} />
        <path d="M-21-10C-21-35 21-35 21-10Z" fill="currentColor" />
        <path d="M-19-9Q0-15 19-9" fill="none" stroke={PALETTE.cream} strokeWidth={7} />
      </>
    ),
  },
  cap: {
    front: (
      <>
        {SIDE_HAIR}
        <path d="M-21-8C-22-32 20-32 21-13Q34-13 34-7Z" fill="currentColor" />
        <Sparkle x={4} y={-17} />
      </>
    ),
  },
} satisfies Record<string, HairLayers>;

export type HairStyle = keyof typeof HAIR_STYLES;

type HairProps = { hairStyle?: HairStyle; hairColor: string; accessoryColor?: string; layer: keyof HairLayers };

export function Hair({
  hairStyle = 'short',
  hairColor,
  accessoryColor = PALETTE.gold,
  layer,
}: HairProps): ReactElement {
  const layers: HairLayers = HAIR_STYLES[hairStyle];
  return (
    <g fill={hairColor} color={accessoryColor}>
      {layers[layer]}
    </g>
  );
}
