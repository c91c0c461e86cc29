import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { PALETTE } from '../../../parts/core/palette';
import { createDisc, createLimb, createOutline, sampleCurve, type Curve } from './curves';
import { Beads, Eye, Feathers, Strokes } from './details';
import { Shape, type Tone } from './Figure';

type PartProps = TransformProps & { tone: Tone };

const FACE = createOutline('-14,-14 0,-21 13,-16 18,-6 18,-1! 22,6 18,9! 17,15 13,21 4,22 -8,15 -16,2');
const NECK = createLimb('-1,12,8 -2,36,9');
const SHORT_HAIR = createOutline('15,-14! 5,-9 -1,2! -8,13 -19,6 -19,-12 -2,-23');
const LONG_HAIR = createOutline('18,-11! 6,-8 -2,4 -6,24 -16,46 -42,56! -32,42 -30,22 -25,0 -18,-19 0,-26 13,-21');
const BEARD = createOutline('-4,2! 5,10 12,16 19,13! 19,25 10,34! -2,24');

/** A profile that faces right. `tone` is that of the hair. */
export function Head({
  tone,
  hair = 'curls',
  ...transform
}: PartProps & { hair?: 'curls' | 'long' | 'beard' }): ReactElement {
  return (
    <Group {...transform}>
      <Shape tone="pearl" paths={[NECK]} />
      <Shape tone="pearl" paths={[FACE]} />
      <circle cx={7} cy={8} r={4} fill={PALETTE.pink} fillOpacity={0.5} />
      {hair === 'beard' && <Shape tone={tone} paths={[BEARD]} />}
      <Shape tone={tone} paths={[hair === 'long' ? LONG_HAIR : SHORT_HAIR]} />
      {hair !== 'long' && <Beads tone={tone} curve="-14,10,6 -19,-2,7 -14,-15,8 -1,-21,8 12,-18,6" count={7} />}
      <Eye x={10.5} y={-1} scale={0.6} />
      <Strokes kind="ink" width={1.1} curves={['10,12 13,14 16.5,13.5']} />
    </Group>
  );
}

const WING_ARM = createOutline('-4,-8 22,-22 58,-31 102,-24 150,-2! 104,-2 60,4 24,14 0,14');

/** Spread to the right from a shoulder at the origin, 200 units long. */
export function Wing({ tone, tipTone = tone, ...transform }: PartProps & { tipTone?: Tone }): ReactElement {
  return (
    <Group {...transform}>
      <Feathers
        tone={tipTone}
        roots="10,0 48,-10 84,-14 112,-14"
        tips="14,66 66,78 124,76 174,56 204,22"
        count={13}
        width={20}
        bend={-0.04}
      />
      <Feathers
        tone={tone}
        roots="8,-6 46,-18 82,-20 104,-18"
        tips="12,38 54,42 98,38 136,28 164,8"
        count={11}
        width={17}
        bend={-0.04}
      />
      <Shape tone={tone} paths={[WING_ARM]} />
    </Group>
  );
}

const PINCER_PALM = createOutline('-10,2 -20,-20 -12,-42 4,-52 4,-72 -10,-94! 18,-82 32,-52 28,-18 12,2');
const PINCER_THUMB = createOutline('-16,-24! -30,-48 -30,-68 -20,-86! -16,-62 -2,-44!');

/** Points up from a wrist at the origin. */
export function Pincer({ tone, ...transform }: PartProps): ReactElement {
  return (
    <Group {...transform}>
      <Shape tone={tone} paths={[PINCER_THUMB]} />
      <Shape tone={tone} paths={[PINCER_PALM]} />
      <path d={createDisc(12, -34, 3) + createDisc(18, -48, 2.2) + createDisc(4, -22, 2)} fill={PALETTE.cream} />
    </Group>
  );
}

const HOOF = createOutline('-8,-3! 8,-3! 12,13! -9,13!');

export function Hoof({ tone, ...transform }: PartProps): ReactElement {
  return (
    <Group {...transform}>
      <Shape tone={tone} paths={[HOOF]} />
    </Group>
  );
}

/** Rows of fish scales for a body that faces right. The radii of `rows` set their size. */
export function FishScales({ rows, count }: { rows: Curve[]; count: number }): ReactElement {
  const arcs = rows
    .flatMap((row) => sampleCurve(row, count))
    .map(({ x, y, radius }) => `M${x} ${y - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}`);
  return <path d={arcs.join('')} fill="none" stroke={PALETTE.white} strokeOpacity={0.6} strokeWidth={1.5} />;
}
