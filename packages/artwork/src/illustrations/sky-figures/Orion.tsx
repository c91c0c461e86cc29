import type { ReactElement } from 'react';
import { Head } from './parts/anatomy';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Beads, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const CAPE = [createOutline('140,166! 112,210 92,262 58,312! 104,306 140,322! 190,250')];
const TUNIC = [
  createOutline(
    '132,168 160,160! 178,172 196,166! 220,178 215,212 206,244! 230,280! 192,304 144,308! 160,264! 144,216',
  ),
];
const LEGS = [
  createLimb('200,276,18 240,280,13'),
  createLimb('240,280,13 243,304,11 242,330,7'),
  createLimb('242,335,8 266,340,5'),
  createLimb('170,292,18 155,347,13'),
  createLimb('155,347,13 126,357,11 98,362,7'),
  createLimb('95,362,7 88,384,5'),
];
const ARMS = [
  createLimb('142,174,15 110,142,11'),
  createLimb('110,142,11 100,100,7'),
  createLimb('210,184,14 254,186,10'),
  createLimb('254,186,10 292,166,7'),
];
const FIST = [createDisc(99, 91, 10)];
const CLUB = [createLimb('94,108,4 109,66,8 127,30,17')];
const SHIELD = [createOutline('258,76! 298,98 320,156 310,206 282,234! 278,190 280,140 274,104')];
const BELT = [createLimb('160,269,7 185,258,8 206,243,7')];
const SWORD = [createOutline('180,270! 190,268! 195,306! 190,320! 183,308!')];

/** Betelgeuse and Bellatrix are the shoulders, Rigel is a foot, and three stars are the belt. */
export function Orion(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="coral" paths={CAPE} />
      </FarSide>
      <Strokes curves={['132,204 112,260 88,298', '142,240 128,296']} />
      <Shape tone="amber" paths={CLUB} />
      <Shape tone="pearl" paths={LEGS} />
      <Shape tone="pearl" paths={ARMS} />
      <Shape tone="pearl" paths={FIST} />

      <Head tone="amber" hair="beard" x={180} y={134} scale={1.22} />
      <Shape tone="blue" paths={TUNIC} />
      <Strokes curves={['152,196 172,208 184,200', '184,200 198,208 210,200', '168,280 160,302', '204,264 214,284']} />
      <Shape tone="pearl" paths={SWORD} />
      <Shape tone="amber" paths={BELT} />
      <Shape tone="gold" paths={SHIELD} />
      <Beads tone="amber" curve="284,106,3 300,156,7 294,206,3" count={5} />
    </FigureFrame>
  );
}
