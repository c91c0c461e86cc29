import type { ReactElement } from 'react';
import { createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [
  createOutline('70,192 94,144 146,135 204,162 262,176 292,206 272,246 222,260 160,262 98,246'),
  createLimb('256,224,24 290,264,12 322,289,8'),
  createLimb('322,290,9 337,294,7'),
];
const HIND_LEG = [
  createOutline('88,208 116,174 160,180 182,220 166,258 144,272! 186,284 192,300 150,303 106,282 102,254'),
];
const FAR_LEG = [createLimb('236,240,16 252,278,9 278,300,7')];
const HEAD = [createOutline('274,170 296,149 324,155 349,183 343,202 312,211 283,199')];

/** Arneb is the body, and two stars under Rigel are the ears. */
export function Lepus(): ReactElement {
  return (
    <FigureFrame>
      <Beads tone="pearl" curve="66,168,15 52,154,16 64,140,15 76,152,18" count={4} />
      <FarSide>
        <Shape tone="violet" paths={FAR_LEG} />
        <Feathers tone="violet" roots="302,164" tips="306,62" count={1} width={28} bend={0.04} />
      </FarSide>
      <Shape tone="violet" paths={BODY} />
      <Shape tone="violet" paths={HIND_LEG} />

      <Feathers tone="violet" roots="296,170" tips="250,70" count={1} width={32} bend={-0.04} />
      <Feathers tone="pink" roots="290,156" tips="256,84" count={1} width={15} bend={-0.04} />
      <Shape tone="violet" paths={HEAD} />
      <Beads tone="pink" curve="346,187,5" count={1} />
      <Eye x={318} y={177} scale={1.25} />
      <Strokes kind="light" width={1} curves={['336,195 356,202 372,212', '334,198 348,210 358,224']} />
    </FigureFrame>
  );
}
