import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../parts/core/Group';
import { createLimb, createOutline } from './parts/curves';
import { Beads, Strokes } from './parts/details';
import { FigureFrame, Shape } from './parts/Figure';

const BEAM = [createLimb('130,138,5 150,128,5 178,136,7 204,130,9 230,134,7 258,124,5 279,133,5')];
const RING = [createLimb('202,76,4 184,66,4 182,46,4 201,35,4 220,46,4 220,66,4 202,76,4')];
const STEM = [createLimb('202,78,4 203,98,8 204,120,5'), createOutline('195,136! 213,136! 205,204!')];
const PAN = [createOutline('-58,0! 58,0! 40,24 0,35 -40,24')];
const PAN_RIM = [createLimb('-59,0,4 59,0,4')];

function Pan(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Shape tone="amber" paths={PAN} />
      <Shape tone="gold" paths={PAN_RIM} />
      <Beads tone="gold" curve="-34,13,2.5 0,20,4 34,13,2.5" count={5} />
    </Group>
  );
}

/** Zubeneschamali is on the ring, and Zubenelgenubi is one end of the beam. */
export function Libra(): ReactElement {
  return (
    <FigureFrame>
      <Strokes
        kind="light"
        curves={[
          '130,140 82,314',
          '130,140 136,314',
          '130,140 190,314',
          '279,135 224,256',
          '279,135 278,256',
          '279,135 332,256',
        ]}
      />
      <Beads tone="pearl" curve="114,304,11 136,298,16 159,305,10" count={3} />
      <Beads tone="pink" curve="278,240,17" count={1} />
      <Pan x={136} y={315} />
      <Pan x={278} y={257} />
      <Shape tone="gold" paths={[...RING, ...STEM]} />
      <Shape tone="gold" paths={BEAM} />

      <Beads tone="gold" curve="130,138,9 204,131,17 279,133,9" count={3} />
      <Beads tone="cyan" curve="204,131,9" count={1} />
    </FigureFrame>
  );
}
