import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Earth } from '../../parts/bodies/Earth';
import { Moon as MoonGlobe } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import type { Point } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space, Starfield } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Tent } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Pine } from '../../parts/scenery/plants';
import { StarPattern } from '../../parts/scenery/StarPattern';
import { Hills, Mountains } from '../../parts/scenery/terrain';
import { ExploreFrame, TILE_SIZE } from './parts/ExploreFrame';

const ORION_LINES: [number, number][][] = [
  [
    [-10, 8],
    [-30, -42],
    [2, -58],
    [18, -36],
    [8, 0],
    [-1, 4],
    [-10, 8],
    [-20, 52],
    [30, 44],
    [8, 0],
  ],
  [
    [18, -36],
    [58, -40],
  ],
  [
    [51, -57],
    [58, -40],
    [53, -17],
  ],
];

export function Constellations(): ReactElement {
  return (
    <ExploreFrame>
      <Space {...TILE_SIZE} seed={6} tone="blue" starCount={60} />
      <Group x={148} y={72} scale={0.98} rotation={6}>
        <StarPattern lines={ORION_LINES} />
        <Star x={-30} y={-42} radius={5} color={PALETTE.orange} />
        <Star x={30} y={44} radius={4.6} color={PALETTE.sky} />
      </Group>
      <Hills y={158} width={240} height={20} depth={20} color="#1C5A8C" />
      <Pine x={224} y={160} scale={0.46} color="#17707F" />
      <Person
        x={52}
        y={155}
        scale={0.98}
        pose="point"
        outfit="winter-coat"
        hairStyle="beanie"
        clothingColor={PALETTE.coral}
      />
    </ExploreFrame>
  );
}

export function Moon(): ReactElement {
  return (
    <ExploreFrame>
      <Space {...TILE_SIZE} seed={9} starCount={44} />
      <Glow x={120} y={76} radius={104} color={PALETTE.metal} opacity={0.5} />
      <MoonGlobe x={22} y={96} radius={12} phase={0.14} />
      <MoonGlobe x={38} y={54} radius={16} phase={0.25} />
      <MoonGlobe x={202} y={54} radius={16} phase={0.75} />
      <MoonGlobe x={218} y={96} radius={12} phase={0.86} />
      <MoonGlobe x={120} y={78} radius={56} phase={0.5} />
      <Cloud x={50} y={166} color="#9B86F0" />
      <Cloud x={192} y={168} scale={0.95} color="#B9A6FF" isMirrored />
    </ExploreFrame>
  );
}

const RADIANT = { x: 250, y: -50 };
const METEORS = [
  { x: 104, y: 76, radius: 5.5 },
  { x: 46, y: 52, radius: 3 },
  { x: 176, y: 72, radius: 3.6 },
  { x: 118, y: 26, radius: 2.2 },
  { x: 218, y: 56, radius: 2.2 },
];

/** The trail points back to `RADIANT`. */
function ShootingStar({ x, y, radius }: Point & { radius: number }): ReactElement {
  const rotation = (Math.atan2(RADIANT.y - y, RADIANT.x - x) * 180) / Math.PI;
  return (
    <Group x={x} y={y} rotation={rotation} scale={radius}>
      <Glow radius={4} color={PALETTE.cyan} />
      <Gradient colors={[PALETTE.white, '#7CF3FFAA', '#FF7EC800']} direction="horizontal">
        <path d="M0-.8 22 0 0 .8a.8.8 0 0 1 0-1.6Z" />
      </Gradient>
    </Group>
  );
}

export function MeteorShowers(): ReactElement {
  return (
    <ExploreFrame>
      <Sky {...TILE_SIZE} colors={['#14124F', '#4A2AA8', '#F07EB8']} />
      <Starfield seed={5} width={240} height={110} starCount={46} />
      {METEORS.map((meteor) => (
        <ShootingStar key={meteor.x} {...meteor} />
      ))}
      <Mountains y={140} width={240} height={46} depth={30} color="#4B3AA6" peakCount={5} />
      <Hills y={152} width={240} height={14} depth={20} color="#232468" />
      <Tent x={166} y={153} scale={0.56} isLit />
      <Pine x={22} y={160} scale={0.62} color="#1B6683" />
      <Pine x={52} y={160} scale={0.42} color="#1B6683" />
    </ExploreFrame>
  );
}

export function UniverseScale(): ReactElement {
  return (
    <ExploreFrame>
      <Space {...TILE_SIZE} seed={14} tone="magenta" starCount={50} />
      {[26, 68, 124, 196].map((radius) => (
        <OrbitPath key={radius} x={24} y={136} radius={radius} width={1} opacity={0.3} isDashed />
      ))}
      <SpiralGalaxy x={156} y={66} radius={88} inclination={50} tilt={-22} />
      <Sun x={64} y={112} radius={18} />
      <Earth x={24} y={136} radius={10} hasClouds={false} />
    </ExploreFrame>
  );
}

export function SpaceWeather(): ReactElement {
  return (
    <ExploreFrame>
      <Space {...TILE_SIZE} seed={2} tone="ember" starCount={30} />
      <Sun x={18} y={80} radius={72} hasSpots hasProminences />
      <path
        d="M104 52Q150 50 190 18M108 70Q136 68 152 54M108 90Q136 92 152 106M104 108Q150 110 190 142M98 34Q128 30 150 14M98 126Q128 130 150 146"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={2.4}
        strokeDasharray="9 7"
      />
      {[1, 0.72].map((scale) => (
        <Group key={scale} x={192} y={80} scale={scale}>
          <path d="M80-66C-10-60-44-30-44 0S-10 60 80 66" fill="#4CC3FF26" stroke={PALETTE.cyan} strokeWidth={1.8} />
        </Group>
      ))}
      <Earth x={194} y={80} radius={21} lightAngle={180} />
      {[61, 99].map((y) => (
        <Group key={y} x={194} y={y}>
          <Glow radius={16} color={PALETTE.green} />
          <ellipse rx={9} ry={2.8} fill="none" stroke="#B8FFDD" strokeWidth={2} />
        </Group>
      ))}
    </ExploreFrame>
  );
}

export function Asteroids(): ReactElement {
  return (
    <ExploreFrame>
      <Space {...TILE_SIZE} seed={11} tone="teal" starCount={44} />
      <path d="M0 50Q130 120 240 84" fill="none" stroke={PALETTE.gold} strokeWidth={1.6} strokeDasharray="2 6" />
      <Earth x={198} y={40} radius={22} />
      <Asteroid x={98} y={82} radius={54} seed={3} tilt={-20} />
      <Asteroid x={192} y={128} radius={20} seed={7} color="#C99A7A" />
      <Asteroid x={26} y={130} radius={14} seed={5} />
      <Asteroid x={30} y={24} radius={9} seed={9} color="#C99A7A" />
    </ExploreFrame>
  );
}
