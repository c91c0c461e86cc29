import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../parts/core/Group';
import { FishScales } from './parts/anatomy';
import { createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Feathers, Strokes } from './parts/details';
import { FigureFrame, Shape } from './parts/Figure';

const CORD = [
  createLimb('137,166,2 101,201,4 73,244,3 40,288,4'),
  createLimb('40,288,4 79,272,3 129,258,4 173,258,3 218,266,4 254,264,2'),
];
const FISH_BODY = [createOutline('54,2 40,-17 10,-27 -22,-18 -48,-4! -48,4! -22,19 10,26 40,18')];

function Fish(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Feathers tone="coral" roots="-40,0" tips="-80,-30 -72,0 -80,30" count={5} width={16} />
      <Feathers tone="coral" roots="-14,-14 24,-18" tips="-34,-30 -16,-42 6,-44" count={4} width={14} bend={0.1} />
      <Feathers tone="coral" roots="0,18 16,18" tips="-20,36 0,42" count={2} width={13} />
      <Shape tone="gold" paths={FISH_BODY} />
      <FishScales rows={['-22,-7,4 14,-13,5', '-30,0,3 10,0,6', '-22,8,4 14,13,5']} count={4} />
      <Strokes curves={['28,-18 22,0 28,18', '52,6 47,8 43,7']} />
      <Eye x={38} y={-4} scale={0.9} />
    </Group>
  );
}

/** The Circlet is the western fish, and Alrescha is the knot in the cord. */
export function Pisces(): ReactElement {
  return (
    <FigureFrame>
      <Shape tone="pink" paths={CORD} />
      <Feathers tone="pink" roots="40,288" tips="14,262 12,312 46,326" count={3} width={15} bend={0.12} />
      <Beads tone="gold" curve="40,288,8" count={1} />
      <Fish x={136} y={104} rotation={-86} scale={1.15} />
      <Fish x={316} y={282} rotation={12} scale={1.2} />
    </FigureFrame>
  );
}
