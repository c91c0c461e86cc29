import type { ReactElement } from 'react';
import { createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Feathers, Strokes } from './parts/details';
import { FigureFrame, Shape } from './parts/Figure';

const BODY = [
  createLimb(
    '316,122,15 328,180,16 338,232,18 320,268,19 284,254,20 256,192,21 222,147,20 190,123,19 156,132,17 98,195,13 70,270,8 42,309,3',
  ),
];
const HEAD = [
  createOutline('295,106 306,84 330,78 350,88 376,86 387,98 378,110 346,113! 372,122 362,133 328,138 303,127'),
];
const WING = [createOutline('206,134! 216,84 196,30! 140,28 82,58! 116,62 122,86! 148,82 160,106! 178,108')];
const TAIL_TIP = [createOutline('54,304! 52,326 22,336! 22,306 38,292!')];
const LEGS = [
  createLimb('250,196,13 222,222,8'),
  createLimb('222,222,8 228,250,6'),
  createLimb('132,160,13 150,196,8'),
  createLimb('150,196,8 136,222,6'),
];

/** Eltanin and Rastaban are the head, and the body winds past Thuban. */
export function Draco(): ReactElement {
  return (
    <FigureFrame>
      <Shape tone="violet" paths={WING} />
      <Strokes curves={['196,32 154,52 123,84', '196,32 174,66 161,104']} />
      <Feathers tone="gold" roots="150,138 100,194 72,266" tips="124,112 70,178 52,258" count={8} width={15} />
      <Feathers tone="gold" roots="222,150 256,192 278,240" tips="240,116 286,172 304,222" count={5} width={16} />
      <Feathers tone="gold" roots="324,158 338,226 322,266" tips="354,158 372,232 340,302" count={7} width={15} />
      <Shape tone="gold" paths={TAIL_TIP} />

      <Feathers tone="gold" roots="228,248" tips="214,264 228,270 242,262" count={3} width={7} />
      <Feathers tone="gold" roots="136,220" tips="118,230 130,241 146,238" count={3} width={7} />
      <Shape tone="green" paths={[...BODY, ...LEGS]} />

      <Beads
        tone="cyan"
        curve="325,166,4 338,232,5 320,268,6 284,254,6 256,192,6 222,147,6 190,123,6 156,132,5 98,195,4 70,270,2"
        count={24}
      />
      <Feathers tone="gold" roots="306,108 320,88" tips="268,104 272,70 298,46" count={3} width={13} bend={-0.1} />
      <Shape tone="green" paths={HEAD} />
      <Eye x={332} y={96} scale={1.15} />
      <Strokes kind="ink" width={3} curves={['374,95 377,96']} />
    </FigureFrame>
  );
}
