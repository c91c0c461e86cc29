import type { ReactElement } from 'react';
import { Wing } from './parts/anatomy';
import { createLimb, createOutline } from './parts/curves';
import { Eye, Feathers, Strokes } from './parts/details';
import { FigureFrame, Shape } from './parts/Figure';

const BODY = [createOutline('196,92 222,112 231,160 220,214 196,252 174,212 166,160 172,112')];
const HEAD = [
  createOutline(
    '174,66 188,46 210,46 222,58 218,80 226,116! 210,108! 204,126! 192,110! 178,124! 176,108! 165,112! 172,88',
  ),
];
const BEAK = [createOutline('216,54! 234,58 242,70 237,83! 231,73 214,74!')];
const LEGS = [createLimb('180,214,7 166,246,4'), createLimb('214,214,7 224,248,4')];

/** Altair is the head, between the two stars that flank it. */
export function Aquila(): ReactElement {
  return (
    <FigureFrame>
      <Feathers tone="pearl" roots="190,226 200,226" tips="134,316 172,346 226,332" count={6} width={24} />
      <Wing tone="gold" tipTone="amber" x={208} y={142} rotation={-14} scale={0.9} />
      <Wing tone="gold" tipTone="amber" x={188} y={142} rotation={14} scale={0.88} isMirrored />
      <Shape tone="gold" paths={LEGS} />
      <Feathers tone="gold" roots="166,244" tips="150,256 160,264 172,262" count={3} width={5} />
      <Feathers tone="gold" roots="224,246" tips="218,264 230,266 240,256" count={3} width={5} />
      <Shape tone="amber" paths={BODY} />
      <Strokes
        curves={[
          '182,146 188,154 194,146',
          '202,146 208,154 214,146',
          '192,168 198,176 204,168',
          '182,188 188,196 194,188',
          '202,188 207,196 212,188',
        ]}
      />
      <Shape tone="pearl" paths={HEAD} />
      <Shape tone="gold" paths={BEAK} />
      <Eye x={207} y={61} scale={0.85} />
      <Strokes kind="ink" width={1.5} curves={['200,54 214,57']} />
    </FigureFrame>
  );
}
