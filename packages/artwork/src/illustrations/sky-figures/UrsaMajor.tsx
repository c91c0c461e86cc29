import type { ReactElement } from 'react';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [createOutline('124,146 146,108 194,100 236,102 268,98 308,116 318,164 290,198 240,216 190,216 138,198')];
const NEAR_LEGS = [
  createLimb('168,166,42 168,228,27 194,264,17 216,281,14'),
  createLimb('218,283,14 236,280,11'),
  createLimb('262,158,38 294,202,23 324,232,16 342,250,14'),
  createLimb('342,251,14 356,249,11'),
];
const FAR_LEGS = [
  createLimb('150,170,30 132,230,24 116,280,16 114,320,14'),
  createLimb('114,324,13 132,327,11'),
  createLimb('252,186,27 264,240,19 276,292,14'),
  createLimb('276,296,13 294,298,11'),
];
const TAIL = [createLimb('150,122,18 110,91,13 78,72,12 48,69,10 22,76,3')];
const HEAD = [createOutline('288,126 314,104 342,110 357,127 379,136 379,154 357,165 326,177 294,166')];
const EAR = [createDisc(308, 105, 13)];
const MUZZLE = [createOutline('352,132 378,136 379,154 357,165 344,152')];

/** The Big Dipper is the hindquarters and the long tail, and three pairs of stars are the paws. */
export function UrsaMajor(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="blue" paths={FAR_LEGS} />
        <Beads tone="blue" curve="330,102,11" count={1} />
      </FarSide>
      <Shape tone="blue" paths={[...BODY, ...NEAR_LEGS, ...TAIL]} />

      <Strokes
        curves={[
          '200,160 208,190 198,222',
          '232,160 238,186 256,204',
          '176,120 188,124',
          '196,130 210,133',
          '250,118 262,124',
        ]}
      />
      <Shape tone="blue" paths={EAR} />
      <Shape tone="blue" paths={HEAD} />
      <Shape tone="pearl" paths={MUZZLE} />

      <Strokes width={4} curves={['302,106 305,100 311,100']} />
      <Strokes kind="ink" width={9} curves={['374,139 378,141']} />
      <Strokes kind="ink" width={1.5} curves={['374,154 363,157 353,152']} />
      <Eye x={340} y={130} />
    </FigureFrame>
  );
}
