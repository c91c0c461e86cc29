import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { Head } from './parts/anatomy';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Beads, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const TUNIC = [
  createOutline(
    '218,116 238,116! 252,130 270,134! 284,154 268,182 247,210! 258,264! 214,271 174,248! 203,192! 208,150',
  ),
];
const LEGS = [
  createLimb('206,240,18 176,284,12'),
  createLimb('176,284,12 186,316,10 198,352,6'),
  createLimb('198,356,7 178,364,4'),
  createLimb('234,248,17 240,298,12'),
  createLimb('240,298,12 272,318,10 304,336,6'),
  createLimb('307,337,7 312,358,4'),
];
const FREE_ARM = [createLimb('276,154,12 318,180,8 352,187,5'), createLimb('357,188,7 368,191,5')];
const JAR_ARM = [createLimb('226,124,12 208,82,8'), createLimb('208,82,8 180,84,5.5'), createDisc(174, 87, 7)];
const JAR = [createOutline('-16,-42! 16,-42! 11,-28 27,-10 28,14 12,38! -12,38! -28,14 -27,-10 -11,-28')];
const JAR_RIM = [createLimb('-17,-42,4 17,-42,4')];
const MAIN_STREAM = [createLimb('146,134,9 124,168,12 88,190,14 72,230,11 74,276,2')];
const SIDE_STREAMS = [
  createLimb('130,160,6 84,180,9 54,214,8 35,258,1'),
  createLimb('132,166,6 102,200,9 94,240,8 99,281,1'),
];
const SCARF = [createOutline('270,140! 304,150 326,206 350,262! 312,250 282,262! 268,210')];
const BELT = [createLimb('203,191,4 224,204,5 247,209,4')];

/** Sadalmelik and Sadalsuud are the shoulders, and the Water Jar asterism is the jar. */
export function Aquarius(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="pink" paths={SCARF} />
      </FarSide>
      <Shape tone="blue" paths={SIDE_STREAMS} />
      <Shape tone="cyan" paths={MAIN_STREAM} />

      <Strokes kind="light" width={1.4} curves={['138,146 120,170 92,184', '96,194 80,214 74,246', '66,198 52,220']} />
      <Beads tone="cyan" curve="30,278,4 54,286,3 74,298,5 102,300,3" count={4} />
      <Shape tone="pearl" paths={LEGS} />
      <Shape tone="pearl" paths={FREE_ARM} />

      <Head tone="amber" x={264} y={98} rotation={12} scale={1.1} isMirrored />
      <Group x={180} y={114} rotation={-120}>
        <Shape tone="amber" paths={JAR} />
        <Shape tone="gold" paths={JAR_RIM} />
        <Beads tone="gold" curve="-21,0,3 0,4,4 21,0,3" count={5} />
      </Group>
      <Shape tone="pearl" paths={JAR_ARM} />
      <Shape tone="violet" paths={TUNIC} />

      <Strokes
        curves={[
          '230,134 226,164 216,188',
          '258,150 244,176 234,196',
          '208,208 194,248',
          '222,214 218,262',
          '238,218 242,260',
        ]}
      />
      <Shape tone="gold" paths={BELT} />
    </FigureFrame>
  );
}
