import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { StarFace } from '../../parts/characters/StarFace';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Star } from '../../parts/deep-sky/Star';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Pine } from '../../parts/scenery/plants';
import { Mountains } from '../../parts/scenery/terrain';

function WobblingStar(): ReactElement {
  return (
    <g>
      <OrbitPath x={200} y={184} radius={140} radiusY={44} isDashed opacity={0.8} color={PALETTE.white} />
      <circle cx={212} cy={184} r={38} fill={PALETTE.gold} opacity={0.3} />
      <Star x={188} y={184} radius={38} color="#FFB52E" />
      <StarFace x={192} y={184} scale={0.9} />
      <path
        fill="none"
        d="M136 168q-7 16 0 32M126 174q-4 10 0 20M258 168q7 16 0 32"
        stroke={PALETTE.cream}
        strokeWidth={3}
      />
      <Sphere x={340} y={184} radius={16} color={PALETTE.pink} lightAngle={180} />
    </g>
  );
}

function IceRink(): ReactElement {
  return (
    <g>
      <Gradient colors={['#E4F6FF', '#8FCBF5']}>
        <rect y={350} width={400} height={90} />
      </Gradient>
      <rect y={340} width={400} height={20} fill={PALETTE.white} />
      <path d="M0 340H400" stroke={PALETTE.coral} strokeWidth={5} />
      <path d="M0 360H400" stroke={PALETTE.gold} strokeWidth={3} />
      <ellipse cx={180} cy={408} rx={24} ry={7} fill="none" stroke={PALETTE.orange} strokeWidth={3} />
      <ellipse cx={180} cy={406} rx={104} ry={25} fill="none" stroke="#E055A8" strokeWidth={3} strokeDasharray="7 8" />
    </g>
  );
}

export function StarWobble(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1B1F72', '#4C56C9', '#F7B0C9', '#F7B0C9']} />
      <Starfield seed={44} height={200} starCount={40} />
      <WobblingStar />
      <Mountains y={352} height={92} seed={7} />
      <Pine x={28} y={350} scale={0.8} />
      <Pine x={372} y={350} scale={0.9} />
      <Pine x={338} y={348} scale={0.55} />
      <IceRink />
      <Person
        x={176}
        y={408}
        scale={0.95}
        rotation={-4}
        age="adult"
        pose="hold"
        outfit="winter-coat"
        hairStyle="beanie"
        clothingColor={PALETTE.orange}
        accessoryColor={PALETTE.coral}
      />
      <Person
        x={232}
        y={398}
        rotation={12}
        pose="jump"
        isMirrored
        outfit="winter-coat"
        hairStyle="ponytail"
        clothingColor={PALETTE.pink}
      />
    </SceneFrame>
  );
}
