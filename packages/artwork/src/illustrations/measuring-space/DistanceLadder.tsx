import type { ReactElement } from 'react';
import { Venus } from '../../parts/bodies/Venus';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Tree } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

const RUNG_COLORS = [PALETTE.green, PALETTE.gold, PALETTE.sky, PALETTE.coral];

function Ladder(): ReactElement {
  return (
    <g>
      {createRange(12).map((index) => (
        <path
          key={index}
          d={`M${168 + index * 3.7} ${404 - index * 24}h${62 - index * 2.8}`}
          stroke={RUNG_COLORS[Math.floor(index / 3)]}
          strokeWidth={9 - index * 0.3}
        />
      ))}
      <path d="M164 426 211 122M229 426 240 122" stroke={PALETTE.cream} strokeWidth={7} />
    </g>
  );
}

export function DistanceLadder(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0D1033', '#231A78', '#3F5FD6', '#9FE0FF']} />
      <Starfield seed={36} height={280} />
      <SpiralGalaxy x={310} y={142} radius={42} color={PALETTE.coral} inclination={45} tilt={20} />
      <SpiralGalaxy x={116} y={216} radius={66} color={PALETTE.sky} inclination={52} tilt={-15} />
      <Star x={296} y={244} radius={17} hasSpikes />
      <Venus x={52} y={322} radius={25} />
      <Cloud x={246} y={356} scale={0.9} />
      <Cloud x={370} y={346} scale={0.6} />
      <Cloud x={70} y={392} scale={0.7} />
      <Hills y={418} height={24} />
      <Ladder />
      <Person
        x={278}
        y={432}
        scale={0.95}
        pose="point"
        isMirrored
        hairStyle="spiky"
        skinTone="brown"
        clothingColor={PALETTE.coral}
      />
      <Tree x={368} y={428} scale={0.7} />
      <Bush x={110} y={434} />
    </SceneFrame>
  );
}
