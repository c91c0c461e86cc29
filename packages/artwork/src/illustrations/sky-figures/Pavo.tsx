import type { ReactElement } from 'react';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [
  createOutline('88,226 108,196 140,204 186,220 200,248 162,273 114,263'),
  createLimb('114,226,25 103,176,15 111,132,10 109,102,11'),
  createDisc(106, 96, 14),
];
const BEAK = [createOutline('95,90! 74,101! 96,104!')];
const LEGS = [
  createLimb('138,264,5 138,300,3 130,330,2.5'),
  createLimb('130,331,2.5 112,334,2'),
  createLimb('160,264,5 174,304,3 168,332,2.5'),
  createLimb('168,333,2.5 150,336,2'),
];

/** The star Peacock is the head, and the loop of stars is the train. */
export function Pavo(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Feathers
          tone="green"
          roots="156,226 164,244"
          tips="196,104 268,112 338,152 382,222 346,286 264,318"
          count={15}
          width={36}
        />
      </FarSide>
      <Feathers
        tone="green"
        roots="156,226 164,244"
        tips="196,150 250,154 296,186 314,230 290,268 240,288"
        count={10}
        width={28}
      />
      <Beads tone="gold" curve="192,126,10 254,130,11 316,162,12 352,225,12 322,279,11 252,306,10" count={8} />
      <Beads tone="blue" curve="192,126,6 254,130,6 316,162,7 352,225,7 322,279,6 252,306,6" count={8} />
      <Beads tone="gold" curve="194,170,8 246,174,9 282,222,9 242,274,8" count={6} />
      <Beads tone="violet" curve="194,170,4.5 246,174,5 282,222,5 242,274,4.5" count={6} />
      <Shape tone="gold" paths={LEGS} />
      <Shape tone="gold" paths={BEAK} />

      <Strokes kind="light" width={1.3} curves={['106,84 98,60', '108,84 112,56', '110,84 126,62']} />
      <Beads tone="cyan" curve="98,59,5 112,55,5 126,61,5" count={3} />
      <Shape tone="blue" paths={BODY} />
      <Feathers tone="cyan" roots="122,238 126,222" tips="184,266 204,250 200,228" count={4} width={19} bend={-0.05} />
      <Eye x={103} y={94} scale={0.8} />
    </FigureFrame>
  );
}
