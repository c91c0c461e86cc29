import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { Hoof } from './parts/anatomy';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [createOutline('186,132 232,106 282,90 326,108 360,130 368,190 356,240 310,256 258,242 210,212')];
const NEAR_LEG = [createLimb('320,200,38 342,250,20 343,286,12 329,322,10')];
const FAR_LEG = [createLimb('274,214,26 232,250,14'), createLimb('230,251,13 252,275,9')];
const HORNS = [
  createLimb('186,130,11 166,94,9 118,73,6 66,46,1'),
  createLimb('154,164,11 114,169,9 72,152,6 32,120,1'),
];
const HEAD = [createOutline('0,-40 28,-35 37,-10 28,18 23,42 0,52 -23,42 -28,18 -37,-10 -28,-35')];
const UPPER_CLOUD = [createLimb('314,132,12 380,132,12'), createDisc(336, 116, 18), createDisc(362, 116, 21)];
const MIDDLE_CLOUD = [createLimb('330,172,13 384,172,13'), createDisc(348, 156, 16), createDisc(373, 154, 21)];
const LOWER_CLOUD = [createLimb('346,210,12 384,210,12'), createDisc(368, 196, 19)];
const MUZZLE = [createOutline('0,24 21,28 26,44 14,57 -14,57 -26,44 -21,28')];

/** The Hyades are the face, Aldebaran is an eye and Elnath is the tip of a horn. */
export function Taurus(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="amber" paths={FAR_LEG} />
        <Hoof tone="pearl" x={256} y={279} rotation={-42} scale={1.15} />
      </FarSide>
      <Shape tone="amber" paths={[...BODY, ...NEAR_LEG]} />
      <Hoof tone="pearl" x={327} y={327} rotation={20} scale={1.3} isMirrored />
      <Strokes curves={['240,122 258,160 252,204', '264,114 282,156 276,200', '300,180 296,214 314,246']} />
      <FarSide>
        <Shape tone="pearl" paths={UPPER_CLOUD} />
      </FarSide>
      <Shape tone="pearl" paths={MIDDLE_CLOUD} />
      <Shape tone="pearl" paths={LOWER_CLOUD} />

      <Shape tone="pearl" paths={HORNS} />

      <Group x={188} y={163} rotation={-48}>
        <MirroredPair>
          <Feathers tone="gold" roots="28,-14" tips="68,-4" count={1} width={21} />
        </MirroredPair>
        <Shape tone="gold" paths={HEAD} />
        <Shape tone="coral" paths={MUZZLE} />

        <Feathers tone="amber" roots="-8,-42 8,-42" tips="-16,-18 0,-12 16,-18" count={3} width={14} />
        <MirroredPair>
          <Eye x={17} y={-1} scale={1.1} />
          <Strokes kind="ink" width={4} curves={['12,38 9,43']} />
        </MirroredPair>
      </Group>
    </FigureFrame>
  );
}
