import type { ReactElement } from 'react';
import { Head } from './parts/anatomy';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const CAPES = [
  createOutline('154,110! 118,140 92,196 62,262! 104,256 140,270! 180,200'),
  createOutline('258,106! 296,150 318,204 346,250! 306,250 276,264! 236,200'),
];
const POLLUX_LIMBS = [
  createLimb('170,215,16 174,260,11 180,290,10 185,334,6'),
  createLimb('185,338,7 204,344,4'),
  createLimb('146,215,15 140,266,11 134,298,10 131,346,6'),
  createLimb('131,350,7 150,356,4'),
  createLimb('152,122,11 127,170,8 107,220,5.5'),
  createLimb('105,225,7 100,237,6'),
];
const CASTOR_LIMBS = [
  createLimb('256,212,16 263,250,11 272,282,10 282,320,6'),
  createLimb('282,323,7 299,335,4'),
  createLimb('234,214,15 232,262,11 234,294,10 237,338,6'),
  createLimb('237,342,7 219,349,4'),
  createLimb('260,118,11 296,146,8'),
  createLimb('296,146,8 320,112,5.5'),
  createLimb('322,108,7 328,96,6'),
];
const LINKED_ARMS = [
  createLimb('190,122,10 200,166,7 204,200,6'),
  createLimb('220,120,10 212,166,7 206,200,6'),
  createDisc(205, 206, 9),
];
const POLLUX_TUNIC = [
  createOutline(
    '144,116 160,105! 173,112 186,105! 198,116 192,150 185,180! 195,234! 160,241 122,230! 143,178! 144,148',
  ),
];
const CASTOR_TUNIC = [
  createOutline('212,112 224,100! 237,107 250,99! 268,110 268,145 265,176! 287,224! 252,236 215,231! 224,178! 217,146'),
];
const BELTS = [createLimb('144,177,4 164,182,4 185,180,4'), createLimb('224,178,4 245,179,4 265,174,4')];

/** Pollux and Castor are the heads, and Alhena is a foot. */
export function Gemini(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="violet" paths={CAPES} />
      </FarSide>
      <Shape tone="pearl" paths={POLLUX_LIMBS} />
      <Shape tone="pearl" paths={CASTOR_LIMBS} />
      <Shape tone="pearl" paths={LINKED_ARMS} />

      <Head tone="gold" x={171} y={75} scale={1.15} rotation={-4} isMirrored />
      <Head tone="gold" x={239} y={70} scale={1.15} rotation={4} />
      <Shape tone="pink" paths={POLLUX_TUNIC} />
      <Shape tone="cyan" paths={CASTOR_TUNIC} />

      <Strokes
        curves={[
          '152,190 142,228',
          '165,192 162,234',
          '177,190 182,230',
          '156,126 164,150 160,170',
          '234,188 230,228',
          '246,188 251,230',
          '258,186 270,222',
          '254,122 246,146 250,168',
        ]}
      />
      <Shape tone="gold" paths={BELTS} />
    </FigureFrame>
  );
}
