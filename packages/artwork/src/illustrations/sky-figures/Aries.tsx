import type { ReactElement } from 'react';
import { Hoof } from './parts/anatomy';
import { createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const FLEECE = [createOutline('84,190 110,156 180,148 240,128 280,150 272,206 236,242 170,246 106,236')];
const NEAR_LEGS = [
  createLimb('116,226,21 102,266,11 74,284,7 58,318,6'),
  createLimb('240,222,18 282,244,10 292,256,8 284,290,6'),
];
const FAR_LEGS = [
  createLimb('142,232,18 138,272,10 116,296,7 108,328,6'),
  createLimb('222,232,16 240,276,9 240,320,6'),
];
const HEAD = [createOutline('266,106 292,94 316,110 342,136 341,153 323,161 292,157 268,140')];
const HORN = [
  createLimb('292,98,12 272,78,15 240,80,15 222,108,13 232,138,11 258,144,8 272,127,6 263,112,4 250,116,2'),
];

/** Hamal is the curl of the horn, and Sheratan and Mesarthim are the face. */
export function Aries(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="violet" paths={FAR_LEGS} />
        <Hoof tone="gold" x={107} y={331} rotation={10} scale={0.9} />
        <Hoof tone="gold" x={240} y={323} scale={0.9} />
      </FarSide>
      <Shape tone="violet" paths={NEAR_LEGS} />
      <Hoof tone="gold" x={57} y={321} rotation={22} scale={0.9} />
      <Hoof tone="gold" x={283} y={293} rotation={16} scale={0.9} />
      <Feathers tone="pearl" roots="92,176" tips="48,156" count={1} width={22} bend={-0.15} />
      <Beads
        tone="pearl"
        curve="268,168,20 256,208,21 222,234,20 170,238,20 118,230,21 90,198,21 102,166,20 146,156,20 196,150,20 238,136,20"
        count={17}
      />
      <Shape tone="pearl" paths={FLEECE} />

      <Beads tone="pearl" curve="254,190,17 218,216,19 168,220,19 118,206,19" count={7} />
      <Beads tone="pearl" curve="262,160,17 212,182,20 166,186,20 112,176,19" count={7} />
      <Beads tone="pearl" curve="236,146,17 190,154,16 132,158,15" count={6} />
      <Shape tone="violet" paths={HEAD} />
      <Shape tone="gold" paths={HORN} />

      <Strokes
        curves={[
          '282,72 274,90',
          '260,62 259,89',
          '235,67 245,91',
          '215,88 236,100',
          '210,115 234,113',
          '220,139 238,127',
          '245,153 248,136',
        ]}
      />
      <Strokes kind="ink" width={1.5} curves={['338,150 328,152 319,147', '334,136 338,141']} />
      <Eye x={304} y={124} />
    </FigureFrame>
  );
}
