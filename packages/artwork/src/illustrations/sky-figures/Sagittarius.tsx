import type { ReactElement } from 'react';
import { Head, Hoof } from './parts/anatomy';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const HORSE = [createOutline('60,196 84,170 130,178 178,186 218,196 224,234 198,262 144,258 96,248 66,228')];
const NEAR_LEGS = [
  createLimb('90,210,31 90,252,18 70,278,9'),
  createLimb('70,278,9 85,328,6'),
  createLimb('184,234,23 168,282,11 154,317,7 157,350,6'),
];
const FAR_LEGS = [
  createLimb('112,232,20 122,270,12 108,296,8'),
  createLimb('108,296,8 120,340,6'),
  createLimb('206,234,18 248,262,10'),
  createLimb('248,262,9 238,300,6'),
];
const TORSO = [createOutline('186,142 208,134 236,144 232,172 220,204! 198,212 176,200! 184,172')];
const BOW_ARM = [createLimb('230,150,11 264,178,8 296,197,6'), createDisc(302, 200, 8)];
const STRING_ARM = [createLimb('194,148,11 160,160,9'), createLimb('160,160,9 196,176,6'), createDisc(201, 178, 7.5)];
const CAPE = [createOutline('204,136! 178,112 160,80 144,40! 128,78 132,108 102,138! 142,142 178,160!')];
const BOW = [createLimb('324,103,2 300,118,3 294,148,4 304,198,6 292,244,4 287,264,3 299,278,2')];
const ARROWHEAD = [createOutline('346,213! 322,216! 328,208! 326,199!')];
const BELT = [createLimb('177,199,5 198,208,5 221,202,5')];

/** The three Kaus stars are the bow, and Alnasl is the tip of the arrow. */
export function Sagittarius(): ReactElement {
  return (
    <FigureFrame>
      <Feathers tone="amber" roots="68,186" tips="44,272 24,250 20,218" count={4} width={18} bend={0.26} />
      <Shape tone="pink" paths={CAPE} />
      <Strokes curves={['184,134 154,106 144,68', '170,140 146,128 128,130']} />
      <FarSide>
        <Shape tone="blue" paths={FAR_LEGS} />
        <Hoof tone="gold" x={121} y={343} rotation={-10} scale={0.85} />
        <Hoof tone="gold" x={237} y={303} rotation={14} scale={0.85} />
      </FarSide>
      <Shape tone="blue" paths={[...HORSE, ...NEAR_LEGS]} />
      <Hoof tone="gold" x={86} y={331} rotation={-12} scale={0.85} />
      <Hoof tone="gold" x={157} y={353} scale={0.85} />
      <Strokes curves={['112,198 121,222 112,248', '166,216 160,238 164,256']} />
      <Head tone="amber" hair="beard" x={209} y={106} rotation={8} />
      <Shape tone="pearl" paths={[...TORSO, ...BOW_ARM]} />
      <Shape tone="gold" paths={BELT} />
      <Shape tone="gold" paths={BOW} />

      <Strokes kind="light" width={1.3} curves={['299,120 203,178', '203,178 287,264']} />
      <Strokes kind="light" width={3} curves={['203,178 330,209']} />
      <Shape tone="gold" paths={ARROWHEAD} />
      <Shape tone="pearl" paths={STRING_ARM} />
    </FigureFrame>
  );
}
