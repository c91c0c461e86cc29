import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Star } from '../../parts/deep-sky/Star';
import { Inset } from '../../parts/diagram/Inset';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { CitySkyline } from '../../parts/scenery/buildings';
import { Telescope } from '../../parts/scenery/instruments';
import { Bush } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function PlanetSystem({ starColor, planetColors }: { starColor: string; planetColors: string[] }): ReactElement {
  return (
    <g>
      <Star radius={13} color={starColor} />
      {planetColors.map((color, index) => {
        const radius = 28 + index * 15;
        const angle = 40 + index * 140;
        return (
          <g key={color}>
            <OrbitPath x={0} y={0} radius={radius} />
            <Sphere {...getPolarPoint(radius, angle)} radius={6 + index * 1.5} color={color} lightAngle={angle + 180} />
          </g>
        );
      })}
    </g>
  );
}

function Balcony(): ReactElement {
  return (
    <g>
      {createRange(14).map((index) => (
        <path key={index} d={`M${6 + index * 30} 384V424`} stroke="#8F7BE0" strokeWidth={5} />
      ))}
      <path d="M0 382H400" stroke="#B7A6F5" strokeWidth={7} />
      <rect y={420} width={400} height={20} fill="#4A3AA0" />
      <Bush x={352} y={402} scale={0.8} />
      <ShadedShape path="M332 400H372L366 432H338Z" color={PALETTE.orange} />
    </g>
  );
}

export function OtherSuns(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#141456', '#4430A5', '#E873A8']} />
      <Starfield seed={41} height={320} />
      <CitySkyline y={424} height={90} color="#33287F" />
      <Inset x={68} y={186} radius={44} target={{ x: 140, y: 276 }}>
        <PlanetSystem starColor={PALETTE.coral} planetColors={[PALETTE.cyan]} />
      </Inset>
      <Inset x={204} y={188} radius={74} target={{ x: 226, y: 298 }}>
        <PlanetSystem starColor={PALETTE.gold} planetColors={[PALETTE.coral, PALETTE.green, PALETTE.violet]} />
      </Inset>
      <Inset x={334} y={270} radius={56} target={{ x: 262, y: 322 }}>
        <PlanetSystem starColor={PALETTE.sky} planetColors={[PALETTE.gold, PALETTE.pink]} />
      </Inset>
      <Sparkle x={140} y={276} radius={7} />
      <Sparkle x={226} y={298} radius={7} />
      <Sparkle x={262} y={322} radius={7} />
      <Balcony />
      <Telescope x={150} y={432} scale={1.2} />
      <Person x={76} y={432} scale={1.25} pose="hold" hairStyle="long" skinTone="brown" clothingColor={PALETTE.gold} />
    </SceneFrame>
  );
}
