import type { ReactElement } from 'react';
import { Head, Wing } from './parts/anatomy';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Beads, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const DRESS = [
  createOutline(
    '186,110 196,104! 207,114 219,104! 229,112 230,138 222,164! 236,220 236,290 232,346! 198,354 166,340 120,342! 154,286 179,220 194,164! 187,138',
  ),
];
const ARMS = [
  createLimb('192,114,9 177,160,7'),
  createLimb('177,160,7 142,171,4.5'),
  createDisc(134, 171, 7),
  createLimb('225,116,9 240,168,7 252,208,4.5'),
  createDisc(254, 215, 7),
];
const FEET = [createLimb('156,336,7 144,359,4'), createLimb('202,346,7 198,368,4')];
const SASH = [createLimb('194,163,4 208,167,5 223,162,4'), createLimb('200,168,3 180,200,6 146,222,6 122,256,1')];

/** Spica is the ear of wheat, and Vindemiatrix is the hand with the palm frond. */
export function Virgo(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Wing tone="violet" x={218} y={122} rotation={-28} scale={0.72} />
        <Wing tone="violet" x={196} y={120} rotation={32} scale={0.72} isMirrored />
      </FarSide>
      <Feathers tone="green" roots="132,162 122,140 112,124" tips="104,160 92,134 96,102" count={5} width={9} />
      <Feathers tone="green" roots="132,162 122,140 112,124" tips="146,138 136,114 112,98" count={5} width={9} />
      <Shape tone="pearl" paths={ARMS} />
      <Shape tone="pearl" paths={FEET} />

      <Head tone="gold" hair="long" x={210} y={74} rotation={6} scale={1.12} />
      <Shape tone="pink" paths={DRESS} />

      <Strokes curves={['202,180 186,260 152,332', '210,182 204,264 188,342', '218,182 222,264 216,342']} />
      <Shape tone="gold" paths={SASH} />
      <Beads tone="pink" curve="188,64,4 198,52,5 216,48,4" count={4} />
      <Strokes kind="light" width={2.4} curves={['249,200 260,232 278,270']} />
      <Feathers tone="gold" roots="277,268 260,230" tips="282,296 265,278 251,252" count={5} width={9} />
      <Feathers tone="gold" roots="277,268 260,230" tips="295,290 293,264 282,240" count={5} width={9} />
    </FigureFrame>
  );
}
