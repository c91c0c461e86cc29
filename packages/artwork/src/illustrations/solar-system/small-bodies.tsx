import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Comet } from '../../parts/bodies/Comet';
import { Frame } from '../../parts/core/frames';
import { ObjectTile } from '../../parts/core/ObjectTile';
import { Glow, Gradient } from '../../parts/core/paint';

const HALLEY_OUTLINE =
  'M-96 4C-98-34-62-52-30-40-8-32 6-58 44-58 82-58 100-24 96 10 92 48 56 62 22 52-2 44-14 40-40 46-74 52-94 34-96 4Z';

export function Phobos(): ReactElement {
  return (
    <ObjectTile>
      <Asteroid radius={82} seed={7} color="#B39486" tilt={12} />
    </ObjectTile>
  );
}

export function Deimos(): ReactElement {
  return (
    <ObjectTile>
      <Asteroid radius={72} seed={12} color="#D2B59E" tilt={-35} />
    </ObjectTile>
  );
}

export function HalleyNucleus(): ReactElement {
  return (
    <ObjectTile>
      <Glow radius={100} color="#7CF3FF" opacity={0.8} />
      <Asteroid radius={80} seed={9} color="#8E9CC4" tilt={-28} outlinePath={HALLEY_OUTLINE} />
    </ObjectTile>
  );
}

/** The tails point right. The coma's center is at one tenth of the width. */
export function CometTails(): ReactElement {
  return (
    <Frame width={400} height={300} density={1.5}>
      <mask id="tail-fade">
        <Gradient colors={['#FFFFFF', '#FFFFFF', '#000000']} direction="horizontal">
          <rect width={310} height={300} />
        </Gradient>
      </mask>
      <g mask="url(#tail-fade)">
        <Comet x={40} y={150} radius={22} tailLength={380} tailAngle={0} />
      </g>
    </Frame>
  );
}
