import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { createLimb, createOutline } from './parts/curves';
import { Beads, Strokes } from './parts/details';
import { FigureFrame, Shape } from './parts/Figure';

const ARM = [createLimb('20,304,20 64,276,18 84,222,14 62,164,11 48,122,9 58,90,8 78,82,6 88,96,5 78,106,4')];
const SOUND_BOX = [createOutline('0,278 40,282 54,306 34,334 0,342 -34,334 -54,306 -40,282')];
const FOOT = [createOutline('-20,334! 20,334! 26,350 44,362! -44,362! -26,350')];
const CROSSBAR = [createLimb('-66,128,6 66,128,6')];
const BRIDGE = [createLimb('-31,308,4 31,308,4')];

/** Vega is the tip of one arm, and the parallelogram is the strings. */
export function Lyra(): ReactElement {
  return (
    <FigureFrame>
      <Group x={206}>
        <Shape tone="amber" paths={FOOT} />
        <Shape tone="amber" paths={CROSSBAR} />

        <MirroredPair>
          <Shape tone="gold" paths={ARM} />
          <Beads tone="cyan" curve="66,270,5 83,222,5 62,166,3.5" count={5} />
        </MirroredPair>
        <Shape tone="amber" paths={SOUND_BOX} />

        <Strokes
          kind="light"
          curves={['-27,128 -25,308', '-13,128 -12,308', '0,128 0,308', '13,128 12,308', '27,128 25,308']}
        />
        <Shape tone="gold" paths={BRIDGE} />
        <Beads tone="pearl" curve="-27,126,4 0,126,4 27,126,4" count={5} />
      </Group>
    </FigureFrame>
  );
}
