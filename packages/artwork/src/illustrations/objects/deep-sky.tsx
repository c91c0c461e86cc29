import type { ReactElement } from 'react';
import { Sun as SunPart } from '../../parts/bodies/Sun';
import { ObjectTile } from '../../parts/core/ObjectTile';
import { BlackHole as BlackHolePart } from '../../parts/deep-sky/BlackHole';
import { Nebula as NebulaPart } from '../../parts/deep-sky/Nebula';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';

export function Sun(): ReactElement {
  return (
    <ObjectTile>
      <SunPart radius={80} coronaScale={1.24} />
    </ObjectTile>
  );
}

export function RedStar(): ReactElement {
  return (
    <ObjectTile>
      <Star radius={56} color="#FF5A47" glowScale={1.75} hasSpikes />
    </ObjectTile>
  );
}

export function BlueStar(): ReactElement {
  return (
    <ObjectTile>
      <Star radius={56} color="#4CA8FF" glowScale={1.75} hasSpikes />
    </ObjectTile>
  );
}

export function WhiteStar(): ReactElement {
  return (
    <ObjectTile>
      <Star radius={56} color="#DDE6FF" glowScale={1.75} hasSpikes />
    </ObjectTile>
  );
}

export function YellowStar(): ReactElement {
  return (
    <ObjectTile>
      <Star radius={56} color="#FFC83D" glowScale={1.75} hasSpikes />
    </ObjectTile>
  );
}

export function Galaxy(): ReactElement {
  return (
    <ObjectTile>
      <SpiralGalaxy radius={94} inclination={35} tilt={-30} />
    </ObjectTile>
  );
}

export function Nebula(): ReactElement {
  return (
    <ObjectTile>
      <NebulaPart radius={94} />
    </ObjectTile>
  );
}

export function BlackHole(): ReactElement {
  return (
    <ObjectTile>
      <BlackHolePart radius={40} tilt={-22} />
    </ObjectTile>
  );
}
