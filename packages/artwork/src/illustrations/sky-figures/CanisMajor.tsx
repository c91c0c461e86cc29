import type { ReactElement } from 'react';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [
  createOutline('110,192 134,162 196,153 250,132 272,90 306,92 319,136 313,184 276,213 222,212 176,212 130,228'),
];
const NEAR_LEGS = [
  createLimb('144,198,35 156,250,21 148,292,11'),
  createLimb('148,292,11 184,346,8'),
  createLimb('186,350,9 202,355,8'),
  createLimb('290,168,25 332,178,12'),
  createLimb('332,178,12 353,206,8'),
  createDisc(357, 214, 10),
];
const FAR_LEGS = [
  createLimb('132,206,25 110,248,16 72,268,9'),
  createLimb('72,268,9 58,310,7'),
  createLimb('58,314,8 72,319,7'),
  createLimb('272,190,20 288,236,11 312,268,8'),
  createLimb('314,271,9 327,274,7'),
];
const TAIL = [createLimb('124,182,12 90,186,11 60,178,8 36,154,1')];
const HEAD = [createOutline('263,78 276,53 302,46 320,46 344,38 355,48 347,64 320,75! 343,77 336,89 302,103 274,100')];
const NEAR_EAR = [createOutline('270,74! 250,50 243,18! 272,31 292,54!')];
const FAR_EAR = [createOutline('282,56! 274,34 278,12! 296,28 304,50!')];
const COLLAR = [createLimb('264,104,6 288,116,6 314,114,6')];
const BIB = [createOutline('296,124! 318,130 316,164! 304,156! 298,172! 288,150')];

/** Sirius is the tag on the collar, Mirzam is a front paw and Aludra is the tail. */
export function CanisMajor(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="cyan" paths={[...FAR_LEGS, ...FAR_EAR]} />
      </FarSide>
      <Shape tone="cyan" paths={[...BODY, ...NEAR_LEGS, ...TAIL]} />
      <Shape tone="pearl" paths={BIB} />

      <Strokes curves={['168,182 180,204 178,228', '264,160 266,182 282,196']} />
      <Feathers tone="pink" roots="320,74" tips="354,76" count={1} width={11} bend={-0.1} />
      <Shape tone="cyan" paths={HEAD} />
      <Shape tone="blue" paths={NEAR_EAR} />
      <Shape tone="coral" paths={COLLAR} />
      <Beads tone="gold" curve="312,129,10" count={1} />
      <Eye x={304} y={62} />
      <Strokes kind="ink" width={9} curves={['347,43 351,46']} />
    </FigureFrame>
  );
}
