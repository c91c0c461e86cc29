import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Comet } from '../../parts/bodies/Comet';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Moon } from '../../parts/bodies/Moon';
import { Neptune } from '../../parts/bodies/Neptune';
import { Pluto } from '../../parts/bodies/Pluto';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun as SunPart } from '../../parts/bodies/Sun';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Person } from '../../parts/characters/Person';
import { Frame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space, Starfield } from '../../parts/core/sky';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { ApolloLander } from '../../parts/landers/ApolloLander';
import { MarsHelicopter } from '../../parts/landers/MarsHelicopter';
import { MarsRover } from '../../parts/landers/MarsRover';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { SpaceShuttle } from '../../parts/rockets/SpaceShuttle';
import { Cloud } from '../../parts/scenery/Cloud';
import { Telescope } from '../../parts/scenery/instruments';
import { Pine } from '../../parts/scenery/plants';
import { CrateredGround, Hills, Mountains, Rock } from '../../parts/scenery/terrain';
import { Satellite } from '../../parts/spacecraft/Satellite';

const SIZE = { width: 240, height: 160 };

const BIG_DIPPER = [
  { x: 72, y: 46 },
  { x: 102, y: 29 },
  { x: 124, y: 36 },
  { x: 152, y: 44 },
  { x: 162, y: 69 },
  { x: 204, y: 66 },
  { x: 209, y: 34 },
];

export function EarthMoon(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Space {...SIZE} seed={1} tone="blue" starCount={44} />
      <OrbitPath x={92} y={88} radius={116} radiusY={40} tilt={-18} isDashed />
      <Earth x={92} y={86} radius={60} />
      <Moon x={192} y={48} radius={23} />
    </Frame>
  );
}

export function Sun(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Sky {...SIZE} colors={['#5A1A6B', '#D6454F']} />
      <Starfield {...SIZE} seed={2} starCount={30} />
      <SunPart x={112} y={86} radius={58} hasSpots hasProminences coronaScale={2.3} />
    </Frame>
  );
}

export function Planets(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Space {...SIZE} seed={3} tone="violet" starCount={44} />
      <Jupiter x={28} y={30} radius={40} tilt={-14} />
      <Neptune x={208} y={128} radius={20} />
      <Mars x={162} y={22} radius={10} />
      <Saturn x={126} y={88} radius={42} />
    </Frame>
  );
}

export function SmallWorlds(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Space {...SIZE} seed={4} tone="teal" starCount={44} />
      <Comet x={146} y={52} radius={11} tailLength={110} tailAngle={-30} />
      <Pluto x={70} y={84} radius={46} />
      <Asteroid x={172} y={116} radius={34} seed={4} tilt={-20} />
      <Asteroid x={220} y={92} radius={10} seed={2} />
      <Asteroid x={124} y={142} radius={8} seed={7} />
    </Frame>
  );
}

export function Rockets(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Sky {...SIZE} colors={['#35209E', '#A04FC9', '#FFA08F']} />
      <Starfield {...SIZE} height={80} seed={5} starCount={24} />
      <Cloud x={196} y={160} scale={1.1} color="#FFC2C9" />
      <ExhaustFlame x={98} y={114} rotation={32} width={17} length={66} />
      <SpaceShuttle x={98} y={114} rotation={32} scale={2.05} />
      <SmokeCloud x={70} y={176} scale={0.8} color="#FFE9E0" shadowColor="#F5B8CC" />
    </Frame>
  );
}

export function Missions(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Space {...SIZE} seed={6} tone="midnight" starCount={44} />
      <Earth x={30} y={32} radius={16} />
      <CrateredGround y={112} width={240} depth={50} craterCount={6} />
      <ApolloLander x={170} y={126} scale={0.68} />
      <Astronaut x={84} y={146} scale={0.86} pose="wave" visor="gold" />
    </Frame>
  );
}

export function Satellites(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Sky {...SIZE} colors={['#101E70', '#2B86F0']} />
      <Starfield {...SIZE} seed={7} starCount={36} />
      <Earth x={90} y={290} radius={176} longitude={15} latitude={-14} shading="none" />
      <Satellite x={126} y={62} scale={0.92} rotation={14} />
    </Frame>
  );
}

export function Probes(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Sky {...SIZE} colors={['#A84F7A', '#F58F6B', '#FFD3A0']} />
      <Star x={38} y={32} radius={8} color={PALETTE.cream} glowScale={5} />
      <Mountains y={112} width={240} depth={50} height={46} color="#DD7A5C" hasSnow={false} seed={3} />
      <Hills y={124} width={240} depth={40} height={16} color="#C9503A" seed={2} />
      <MarsRover x={122} y={144} scale={0.98} />
      <MarsHelicopter x={204} y={44} scale={0.36} rotation={8} />
      <Rock x={22} y={154} scale={0.6} color="#8A3238" />
    </Frame>
  );
}

export function Stars(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Sky {...SIZE} colors={['#0C1250', '#2B35A8', '#7A6BE0']} />
      <Starfield {...SIZE} seed={9} starCount={60} />
      <polyline
        points={`${BIG_DIPPER.map(({ x, y }) => `${x},${y}`).join(' ')} 152,44`}
        fill="none"
        stroke={PALETTE.cyan}
        strokeWidth={1.4}
      />
      {BIG_DIPPER.map((star) => (
        <Star key={star.x} {...star} radius={3.6} color="#FFE9A8" glowScale={3.4} hasSpikes />
      ))}
      <Hills y={148} width={240} depth={20} height={22} color={PALETTE.navy} seed={4} />
      <Person x={34} y={152} scale={0.74} pose="point" />
      <Telescope x={90} y={152} scale={0.7} />
      <Pine x={212} y={152} scale={0.46} color="#1F5F8F" />
    </Frame>
  );
}

export function DeepSpace(): ReactElement {
  return (
    <Frame {...SIZE}>
      <Space {...SIZE} seed={10} tone="magenta" starCount={50} />
      <SpiralGalaxy x={120} y={80} radius={116} inclination={54} tilt={-18} />
      <EllipticalGalaxy x={30} y={26} radius={18} tilt={30} />
    </Frame>
  );
}
