import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { Inset } from '../../parts/diagram/Inset';
import { Cloud } from '../../parts/scenery/Cloud';
import { Observatory } from '../../parts/scenery/instruments';

const STAR_ORBITS = [
  { angle: 25, length: 49, color: PALETTE.gold },
  { angle: 75, length: 30, color: PALETTE.cyan },
  { angle: 170, length: 48, color: PALETTE.pink },
  { angle: 240, length: 36, color: PALETTE.green },
];
const ECCENTRICITY = 0.8;

function OrbitingStars(): ReactElement {
  return (
    <g>
      <Glow radius={90} color={PALETTE.purple} />
      {STAR_ORBITS.map(({ angle, length, color }) => (
        <Group key={angle} rotation={angle}>
          <ellipse
            cx={length * ECCENTRICITY}
            rx={length}
            ry={length * Math.sqrt(1 - ECCENTRICITY ** 2)}
            fill="none"
            stroke={color}
            strokeWidth={2}
          />
          <Star x={length * (1 + ECCENTRICITY)} radius={6} color={PALETTE.cream} />
        </Group>
      ))}
      <circle r={4} fill={PALETTE.night} />
    </g>
  );
}

export function StarOrbits(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#10124F', '#33288F', '#8A4AB0', '#FF9E7A']} />
      <Starfield seed={55} height={320} />
      <path d="M104 366 190 318M296 366 210 318" stroke={PALETTE.orange} strokeWidth={7} opacity={0.35} />
      <path d="M104 366 190 318M296 366 210 318" stroke={PALETTE.gold} strokeWidth={2} />
      <Inset x={200} y={218} radius={100} color={PALETTE.night}>
        <OrbitingStars />
      </Inset>
      <path d="M206 212 276 144" stroke={PALETTE.white} strokeWidth={1.5} />
      {[30, 150, 260, 380].map((x) => (
        <Cloud key={x} x={x} y={420} scale={1.15} color="#E5A8D6" />
      ))}
      <path d="M0 420Q200 388 400 420V440H0Z" fill="#57307F" />
      <Observatory x={86} y={428} scale={0.85} />
      <Observatory x={314} y={428} scale={0.85} isMirrored />
      <Person
        x={182}
        y={434}
        scale={0.55}
        age="adult"
        hairStyle="curly"
        skinTone="light"
        pose="point"
        outfit="winter-coat"
      />
      <Person
        x={226}
        y={434}
        scale={0.55}
        age="adult"
        hairColor={PALETTE.metal}
        skinTone="light"
        isMirrored
        outfit="winter-coat"
        clothingColor={PALETTE.sky}
      />
    </SceneFrame>
  );
}
