import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

const TAPE_PATH = 'M160 384C260 392 350 372 330 326S210 310 150 290 70 210 130 204 170 290 236 250';

function Tape(): ReactElement {
  return (
    <g>
      <path fill="none" d={TAPE_PATH} stroke="#D98A2B" strokeWidth={17} transform="translate(1 3)" />
      <path fill="none" d={TAPE_PATH} stroke={PALETTE.gold} strokeWidth={16} />
      <path
        fill="none"
        d={TAPE_PATH}
        stroke={PALETTE.shadow}
        strokeWidth={5}
        strokeDasharray="1.2 5.8"
        strokeLinecap="butt"
      />
      <path
        fill="none"
        d={TAPE_PATH}
        stroke={PALETTE.shadow}
        strokeWidth={12}
        strokeDasharray="1.8 33.2"
        strokeLinecap="butt"
      />
      <ShadedShape path="M98 398V360A38 38 0 0 1 174 360V398Z" color={PALETTE.coral} depth={6} />
      <circle cx={135} cy={362} r={21} fill={PALETTE.cream} />
      <Sparkle x={135} y={362} radius={14} color={PALETTE.orange} />
    </g>
  );
}

export function TapeMeasure(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#12145A', '#4A3AB8', '#FF9EB0']} />
      <Starfield seed={31} height={300} />
      <Star x={336} y={146} radius={13} color={PALETTE.coral} hasSpikes glowScale={3} />
      <Cloud x={350} y={290} color="#C79BEA" />
      <Cloud x={30} y={280} scale={0.8} color="#B48AE5" />
      <Hills y={420} color="#5B5FC4" seed={2} />
      <Gradient colors={['#35BE97', '#1D7480']}>
        <path d="M0 392Q150 372 300 440H0Z" />
      </Gradient>
      <Tape />
      <Tycho x={256} y={222} scale={0.52} rotation={24} pose="cheer" />
      <Person x={58} y={412} scale={1.25} pose="hold" hairStyle="cap" clothingColor={PALETTE.sky} />
    </SceneFrame>
  );
}
