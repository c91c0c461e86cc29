import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Constellation, projectStars } from '../../parts/deep-sky/Constellation';
import { Star } from '../../parts/deep-sky/Star';
import { Arrow } from '../../parts/diagram/Arrow';
import { Interior } from '../../parts/scenery/Interior';

/** Positions along the room in the order of Orion's catalog stars. They increase with distance from Earth. */
const HANGING_POSITIONS = [258, 332, 198, 352, 380, 364, 274, 300];
const UNITS_PER_DEGREE = 7;

function HangingStars(): ReactElement {
  return (
    <g>
      {projectStars('orion', UNITS_PER_DEGREE).map((star, index) => {
        const x = HANGING_POSITIONS[index];
        const y = 258 + star.y;
        return (
          <g key={index}>
            <path d={`M${x} 0V${y}`} stroke={PALETTE.lightMetal} opacity={0.55} />
            <path
              d={`M${114 + star.x} ${y}H${x}`}
              stroke={star.color}
              strokeWidth={1.5}
              strokeDasharray="2 6"
              opacity={0.7}
            />
            <Star x={x} y={y} radius={star.radius ** 2 * 0.3 + 3} color={star.color} />
          </g>
        );
      })}
    </g>
  );
}

function Easel(): ReactElement {
  return (
    <g>
      <path d="M84 340 72 398M146 340 158 398" stroke="#8A5240" strokeWidth={7} />
      <rect x={56} y={172} width={116} height={172} rx={10} fill={PALETTE.navy} stroke={PALETTE.gold} strokeWidth={6} />
    </g>
  );
}

export function StarDepths(): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#123C66', '#1B8091']} floorColor="#D68F63" floorY={364} />
      <Easel />
      <HangingStars />
      <Constellation name="orion" x={114} y={258} unitsPerDegree={UNITS_PER_DEGREE} />
      <Arrow from={{ x: 232, y: 388 }} to={{ x: 326, y: 388 }} color={PALETTE.cream} />
      <Person x={44} y={434} scale={1.08} pose="point" hairStyle="ponytail" clothingColor={PALETTE.pink} />
    </SceneFrame>
  );
}
