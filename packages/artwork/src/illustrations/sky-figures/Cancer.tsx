import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { Pincer } from './parts/anatomy';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Beads, Eye, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const SHELL = [createOutline('0,-48 44,-41 76,-12 67,26 36,54 0,61 -36,54 -67,26 -76,-12 -44,-41')];
const ARM = [createLimb('56,-12,13 96,-12,11 122,-34,11')];
const LEGS = [
  createLimb('62,10,9 112,12,7'),
  createLimb('112,12,7 148,32,6 166,62,1'),
  createLimb('56,24,9 104,42,7'),
  createLimb('104,42,7 132,68,6 142,102,1'),
  createLimb('44,38,9 82,68,7'),
  createLimb('82,68,7 101,98,6 102,132,1'),
  createLimb('26,48,8 52,86,6'),
  createLimb('52,86,6 60,114,5 52,142,1'),
];
const EYE_STALK = [createLimb('20,-42,6 24,-64,4')];
const EYEBALL = [createDisc(25, -70, 11)];

/** The Beehive Cluster lies on the shell, and Acubens is a claw. */
export function Cancer(): ReactElement {
  return (
    <FigureFrame>
      <Group x={200} y={180}>
        <MirroredPair>
          <FarSide>
            <Shape tone="coral" paths={LEGS} />
          </FarSide>
          <Shape tone="coral" paths={[...ARM, ...EYE_STALK]} />
          <Pincer tone="coral" x={123} y={-34} rotation={-4} scale={1.08} />
          <Shape tone="pearl" paths={EYEBALL} />
          <Eye x={24} y={-70} scale={1.3} />
        </MirroredPair>
        <Shape tone="coral" paths={SHELL} />

        <MirroredPair>
          <Strokes curves={['58,-14 48,14 26,36']} />
          <Beads tone="gold" curve="62,4,2.5 50,28,3.5 28,45,3 8,50,2.5" count={5} />
        </MirroredPair>
        <Strokes kind="ink" width={2.2} curves={['-15,-10 -6,-2 6,-2 15,-10']} />
      </Group>
    </FigureFrame>
  );
}
