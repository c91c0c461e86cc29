import type { ReactElement } from 'react';
import { createLimb, createOutline } from './parts/curves';
import { Beads, Feathers } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const CUSHION = [createOutline('92,240 106,176 150,146 196,140 244,146 286,174 304,236 196,290')];
const POINTS = [
  createOutline(
    '65,146! 92,200 116,216! 128,184 130,140! 150,196 168,216! 186,170 194,112! 204,170 224,214! 242,192 258,138! 262,182 276,210! 298,190 313,148! 326,204 330,256! 266,304 190,318 122,308 68,270! 62,210',
  ),
];
const BAND = [createLimb('68,264,13 124,304,15 188,316,16 258,306,16 330,248,13')];

/** The arc of seven stars is the rim, and Alphecca is its largest jewel. */
export function CoronaBorealis(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="violet" paths={CUSHION} />
      </FarSide>
      <Shape tone="gold" paths={POINTS} />
      <Shape tone="amber" paths={BAND} />

      <Beads tone="pearl" curve="65,142,9 130,134,9 194,106,12 258,132,9 312,144,9" count={5} />
      <Feathers
        tone="pink"
        roots="96,260 142,280 194,286 248,276 298,246"
        tips="92,226 140,238 194,226 248,234 300,212"
        count={5}
        width={19}
      />
      <Beads tone="cyan" curve="68,264,7 124,307,8 186,317,9 257,312,13 332,244,7" count={5} />
    </FigureFrame>
  );
}
