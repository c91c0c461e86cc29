import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Comet } from '../../parts/bodies/Comet';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Moon } from '../../parts/bodies/Moon';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { Venus } from '../../parts/bodies/Venus';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { MarsRover } from '../../parts/landers/MarsRover';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills } from '../../parts/scenery/terrain';
import { ToyRocket } from '../../parts/scenery/vehicles';
import { InternationalSpaceStation } from '../../parts/spacecraft/InternationalSpaceStation';
import { Patch } from './parts/Patch';

export function HomeInSpace(): ReactElement {
  return (
    <Patch rimColor={PALETTE.sky} skyColors={['#101A5C', '#24359E']} seed={1}>
      <OrbitPath x={100} y={100} radius={72} radiusY={26} tilt={-28} width={2.5} opacity={0.9} half="far" />
      <Earth x={100} y={100} radius={52} />
      <OrbitPath x={100} y={100} radius={72} radiusY={26} tilt={-28} width={2.5} opacity={0.9} half="near" />
      <Moon x={157} y={66} radius={11} />
    </Patch>
  );
}

export function TheSun(): ReactElement {
  return (
    <Patch rimColor={PALETTE.orange} skyColors={['#4A1663', '#A52F55']} seed={2}>
      {createRange(12).map((index) => (
        <path
          key={index}
          d={`M-11-46 0 ${index % 2 === 0 ? -74 : -66} 11-46Z`}
          transform={`translate(100 100) rotate(${index * 30})`}
          fill={PALETTE.gold}
        />
      ))}
      <Sun x={100} y={100} radius={46} coronaScale={1.15} hasSpots />
    </Patch>
  );
}

export function TheMoon(): ReactElement {
  return (
    <Patch rimColor={PALETTE.violet} skyColors={['#1B1260', '#43249E']} seed={3}>
      <Moon x={100} y={100} radius={56} />
      <Sparkle x={148} y={56} radius={11} color={PALETTE.gold} />
    </Patch>
  );
}

export function RockyWorlds(): ReactElement {
  return (
    <Patch rimColor={PALETTE.coral} skyColors={['#23114F', '#6B2160']} seed={4}>
      <Mercury x={98} y={44} radius={13} />
      <Venus x={56} y={72} radius={22} />
      <Mars x={114} y={116} radius={50} />
    </Patch>
  );
}

export function GiantPlanets(): ReactElement {
  return (
    <Patch rimColor={PALETTE.gold} skyColors={['#15175E', '#45259B']} seed={5}>
      <Jupiter x={66} y={54} radius={19} />
      <Neptune x={134} y={150} radius={13} />
      <Saturn x={100} y={103} radius={37} tilt={-24} />
    </Patch>
  );
}

export function SmallWorlds(): ReactElement {
  return (
    <Patch rimColor="#2CCFC4" skyColors={['#0A1A4F', '#0F5578']} seed={6}>
      <Comet x={56} y={94} radius={14} tailLength={120} tailAngle={-44} />
      <Asteroid x={114} y={126} radius={46} seed={4} tilt={-20} color="#C9B0A6" />
      <Asteroid x={56} y={138} radius={12} seed={2} />
    </Patch>
  );
}

export function Rockets(): ReactElement {
  return (
    <Patch rimColor="#D42A4A" skyColors={['#2B2A9E', '#8A4FD6', '#FF9E9E']} seed={7}>
      <Cloud x={60} y={180} scale={0.9} color="#FFE0DC" />
      <Cloud x={138} y={182} scale={0.95} />
      <ToyRocket x={108} y={84} scale={0.95} rotation={26} />
    </Patch>
  );
}

export function LifeInOrbit(): ReactElement {
  return (
    <Patch rimColor="#58D66B" skyColors={['#0D1450', '#1F46B0']} seed={8}>
      <Earth x={100} y={232} radius={100} longitude={15} latitude={-20} shading="none" />
      <InternationalSpaceStation x={100} y={90} scale={0.7} rotation={-16} />
    </Patch>
  );
}

export function RobotExplorers(): ReactElement {
  return (
    <Patch rimColor={PALETTE.midMetal} skyColors={['#3A1E78', '#B5507A', '#FFB77E']} seed={9}>
      <Hills y={132} width={200} depth={70} height={30} color="#C9553F" seed={3} />
      <Hills y={144} width={200} depth={60} height={10} color="#F4764A" seed={5} />
      <MarsRover x={98} y={146} scale={0.82} />
    </Patch>
  );
}

export function Stars(): ReactElement {
  return (
    <Patch rimColor="#5583FF" skyColors={['#0C1250', '#262A94']} seed={10}>
      <path d="M44 84 68 130 100 94 128 128 150 66" stroke={PALETTE.cyan} strokeWidth={3} fill="none" />
      <Star x={100} y={90} radius={15} glowScale={3} hasSpikes />
      <Sparkle x={44} y={84} radius={15} />
      <Sparkle x={68} y={130} radius={20} color={PALETTE.cyan} />
      <Sparkle x={128} y={128} radius={22} color={PALETTE.orange} />
      <Sparkle x={150} y={66} radius={17} />
    </Patch>
  );
}

export function DeepSpace(): ReactElement {
  return (
    <Patch rimColor={PALETTE.pink} skyColors={['#110C42', '#35126B']} seed={11}>
      <SpiralGalaxy x={100} y={100} radius={80} inclination={36} tilt={-30} />
    </Patch>
  );
}
