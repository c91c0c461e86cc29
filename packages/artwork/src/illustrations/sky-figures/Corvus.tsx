import type { ReactElement } from 'react';
import { Wing } from './parts/anatomy';
import { createLimb, createOutline } from './parts/curves';
import { Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [createOutline('254,118 278,97 305,104 316,130 307,160 297,200 262,231 206,235 146,214 180,182 226,152')];
const BEAK = [createOutline('306,111! 334,116 358,134! 330,140 309,141!')];
const LEGS = [createLimb('254,224,7 256,252,3.5 264,278,3'), createLimb('226,228,7 222,254,3.5 232,282,3')];
const BRANCH = [createLimb('150,300,3 206,288,6 270,284,6 336,296,8')];

/** Alchiba is the beak, Gienah is a wing and Kraz is the feet. */
export function Corvus(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Wing tone="violet" x={258} y={156} rotation={58} scale={0.68} isMirrored />
      </FarSide>
      <Feathers tone="blue" roots="180,200 180,216" tips="66,184 56,212 76,242" count={5} width={21} />
      <Feathers tone="green" roots="176,294 160,298" tips="160,328 122,316 126,282" count={3} width={15} />
      <Shape tone="amber" paths={BRANCH} />
      <Shape tone="gold" paths={LEGS} />
      <Feathers tone="gold" roots="264,276" tips="252,290 268,294 282,286" count={3} width={5} />
      <Feathers tone="gold" roots="232,279" tips="218,292 234,296 248,289" count={3} width={5} />
      <Shape tone="gold" paths={BEAK} />
      <Shape tone="violet" paths={BODY} />

      <Wing tone="violet" tipTone="blue" x={254} y={166} rotation={26} scale={0.8} isMirrored />
      <Strokes curves={['314,128 334,129 352,133']} />
      <Eye x={294} y={119} scale={1.1} />
    </FigureFrame>
  );
}
