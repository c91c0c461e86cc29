import type { ReactElement } from 'react';
import { createOutline } from './parts/curves';
import { Beads, Eye, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [
  createOutline(
    '44,87 54,78 82,76! 104,56 150,53 206,73 262,122 304,196 330,270 341,314! 325,314! 296,258 248,206 186,170 126,138 86,108 56,97',
  ),
  createOutline('200,74! 248,64 294,78! 272,96 270,138!'),
  createOutline('328,294! 360,304 390,338! 358,335 338,330! 322,350 290,366! 300,330'),
];
const BELLY = [createOutline('50,93! 92,98 140,116 200,142 258,192 304,266! 248,206 186,170 126,138 86,108')];
const NEAR_FLIPPER = [createOutline('148,128 180,140 191,182 186,216! 158,184')];
const FAR_FLIPPER = [createOutline('120,128! 146,146 134,190! 120,164')];

/** The diamond of four stars is the head, and Aldulfin is the tail. */
export function Delphinus(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="cyan" paths={FAR_FLIPPER} />
      </FarSide>
      <Shape tone="cyan" paths={BODY} />
      <Shape tone="pearl" paths={BELLY} />
      <Shape tone="cyan" paths={NEAR_FLIPPER} />

      <Strokes kind="ink" width={1.6} curves={['48,90 78,94 100,99 108,95']} />
      <Eye x={120} y={88} scale={1.15} />
      <Strokes kind="light" width={3} curves={['116,64 150,63 184,73']} />
      <Beads tone="blue" curve="196,258,4 222,286,8 236,324,5 262,344,7" count={4} />
    </FigureFrame>
  );
}
