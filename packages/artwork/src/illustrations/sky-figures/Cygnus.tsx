import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { Wing } from './parts/anatomy';
import { createLimb, createOutline } from './parts/curves';
import { Eye, Feathers, Strokes } from './parts/details';
import { FigureFrame, Shape } from './parts/Figure';

const BODY = [
  createOutline('0,-52 19,-30 27,8 18,52 0,82 -20,52 -27,8 -19,-30'),
  createLimb('0,-30,15 -2,-84,9 2,-136,8 0,-176,9'),
  createLimb('0,-178,12 0,-192,10'),
];
const BEAK = [createOutline('-7,-198! 7,-198! 4,-216 0,-222 -4,-216')];

/** Deneb is the tail, Sadr is the breast and Albireo is the head. */
export function Cygnus(): ReactElement {
  return (
    <FigureFrame>
      <Group x={215} y={202} rotation={45.5}>
        <MirroredPair>
          <Wing tone="pearl" tipTone="cyan" x={6} y={0} />
        </MirroredPair>
        <Feathers tone="cyan" roots="-2,52" tips="-34,104 -4,124 26,106" count={5} width={18} />
        <Shape tone="amber" paths={BEAK} />
        <Shape tone="pearl" paths={BODY} />

        <MirroredPair>
          <Eye x={6} y={-189} scale={0.6} />
          <Strokes curves={['12,-6 14,22 6,52']} />
        </MirroredPair>
      </Group>
    </FigureFrame>
  );
}
