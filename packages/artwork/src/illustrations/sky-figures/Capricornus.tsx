import type { ReactElement } from 'react';
import { FishScales, Hoof } from './parts/anatomy';
import { createLimb, createOutline } from './parts/curves';
import { Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const FISH_TAIL = [createLimb('236,222,45 196,226,46 145,226,34 100,206,19 72,178,8')];
const CHEST = [
  createOutline(
    '216,182 258,172 292,150 318,140 334,170 318,206 306,244 268,266 220,270! 232,254! 214,246! 228,230! 210,220! 226,206! 208,196!',
  ),
];
const NEAR_LEG = [createLimb('268,238,22 278,282,11'), createLimb('278,283,10 238,303,6')];
const FAR_LEG = [createLimb('292,226,18 334,244,10'), createLimb('334,244,9 330,282,6')];
const HEAD = [createOutline('306,144 326,131 346,142 372,172 369,187 351,189 318,177')];
const NEAR_HORN = [createLimb('328,138,9 324,104,8 298,80,5 262,82,1')];
const FAR_HORN = [createLimb('340,142,8 345,108,7 328,74,5 296,58,1')];

/** Algedi is a horn, Dabih is the head and Deneb Algedi is the tail. */
export function Capricornus(): ReactElement {
  return (
    <FigureFrame>
      <Feathers tone="cyan" roots="78,184" tips="14,186 26,152 44,128 76,108" count={5} width={24} bend={0.08} />
      <Feathers tone="cyan" roots="130,204 214,196" tips="112,172 146,156 192,150" count={6} width={19} bend={0.1} />
      <Feathers tone="cyan" roots="160,248 196,256" tips="122,276 160,300" count={3} width={18} bend={-0.1} />
      <Shape tone="green" paths={FISH_TAIL} />
      <FishScales
        rows={['116,206,5 156,208,7 202,200,9', '110,215,4 150,226,8 198,224,10', '122,230,4 158,245,7 204,249,9']}
        count={6}
      />
      <FarSide>
        <Shape tone="pearl" paths={FAR_LEG} />
        <Shape tone="gold" paths={FAR_HORN} />
        <Hoof tone="gold" x={330} y={285} rotation={6} scale={0.85} />
      </FarSide>
      <Shape tone="pearl" paths={[...CHEST, ...NEAR_LEG]} />
      <Hoof tone="gold" x={236} y={304} rotation={62} scale={0.9} />
      <Feathers tone="violet" roots="348,182 360,184" tips="340,214 354,222" count={2} width={12} bend={-0.1} />
      <Shape tone="gold" paths={NEAR_HORN} />
      <Shape tone="pearl" paths={HEAD} />

      <Feathers tone="violet" roots="320,148" tips="282,134" count={1} width={16} />
      <Strokes curves={['321,122 334,120', '317,108 329,102', '309,97 317,88', '297,85 300,77']} />
      <Strokes kind="ink" width={1.4} curves={['366,183 357,182 350,177']} />
      <Eye x={340} y={157} scale={0.9} />
    </FigureFrame>
  );
}
