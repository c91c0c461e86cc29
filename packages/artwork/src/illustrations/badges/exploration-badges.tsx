import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Mars } from '../../parts/bodies/Mars';
import { Moon } from '../../parts/bodies/Moon';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { SpaceShuttle } from '../../parts/rockets/SpaceShuttle';
import { RadioDish } from '../../parts/scenery/instruments';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { StarPattern } from '../../parts/scenery/StarPattern';
import { GoldStar, WirelessSignal } from '../../parts/scenery/symbols';
import { Rock } from '../../parts/scenery/terrain';
import { ToyRocket } from '../../parts/scenery/vehicles';
import { Badge } from './parts/Badge';
import { Bolt, Magnifier } from './parts/emblems';

export function PlanetHopper(): ReactElement {
  return (
    <Badge theme="exploration" tier="gold">
      <Saturn y={4} radius={28} />
      <Mars x={-22} y={-44} radius={11} />
      <Neptune x={40} y={42} radius={12} />
    </Badge>
  );
}

export function MoonMapper(): ReactElement {
  return (
    <Badge theme="exploration" tier="silver">
      <Moon y={14} radius={44} />
      <Group x={8} y={2}>
        <ShadedShape path="M0 0C-34-34-16-56 0-56S34-34 0 0Z" color={PALETTE.coral} />
        <circle cy={-36} r={8} fill={PALETTE.white} />
      </Group>
    </Badge>
  );
}

export function StarTracer(): ReactElement {
  return (
    <Badge theme="exploration" tier="gold">
      <StarPattern
        starRadius={6}
        lines={[
          [
            [-46, -26],
            [-26, 16],
            [0, 2],
            [22, 36],
            [48, -8],
          ],
        ]}
      />
      <Sparkle x={8} y={-40} radius={14} color={PALETTE.gold} />
    </Badge>
  );
}

export function WishMaker(): ReactElement {
  return (
    <Badge theme="exploration" tier="silver">
      <Group x={-18} y={22} rotation={-45}>
        {[PALETTE.pink, PALETTE.white, PALETTE.cyan].map((color, index) => (
          <path key={color} d={`M8 ${index * 15 - 15}h${index === 1 ? 72 : 54}`} stroke={color} strokeWidth={9} />
        ))}
        <GoldStar scale={0.7} rotation={30} />
      </Group>
    </Badge>
  );
}

export function CosmicZoomer(): ReactElement {
  return (
    <Badge theme="exploration" tier="gold">
      <SpiralGalaxy y={4} radius={66} inclination={30} tilt={-20} />
    </Badge>
  );
}

export function ProbeTracker(): ReactElement {
  return (
    <Badge theme="exploration" tier="silver">
      <RadioDish x={-14} y={62} scale={0.82} />
      <WirelessSignal x={32} y={-48} scale={0.26} rotation={35} />
    </Badge>
  );
}

export function RocketSpotter(): ReactElement {
  return (
    <Badge theme="exploration" tier="silver">
      <Glow y={40} radius={70} color={PALETTE.sky} />
      <SpaceShuttle y={58} scale={2.1} />
    </Badge>
  );
}

export function StormWatcher(): ReactElement {
  return (
    <Badge theme="exploration" tier="silver">
      <Sun y={2} radius={39} hasSpots hasProminences />
      <Bolt x={34} y={28} scale={0.56} color={PALETTE.cyan} />
    </Badge>
  );
}

export function AsteroidScout(): ReactElement {
  return (
    <Badge theme="exploration" tier="bronze">
      <Asteroid y={2} radius={36} seed={3} />
      <path
        d="M-48 2a48 48 0 1 0 96 0 48 48 0 1 0-96 0M0-54v14M0 44v14M-56 2h14M42 2h14"
        fill="none"
        stroke={PALETTE.green}
        strokeWidth={4}
      />
    </Badge>
  );
}

export function AcePilot(): ReactElement {
  return (
    <Badge theme="exploration" tier="gold">
      <ToyRocket x={8} y={-10} scale={0.88} rotation={32} />
    </Badge>
  );
}

export function WorldWalker(): ReactElement {
  return (
    <Badge theme="exploration" tier="gold">
      <Mars y={118} radius={82} tilt={90} />
      <Astronaut y={54} scale={0.86} pose="wave" />
    </Badge>
  );
}

export function TreasureHunter(): ReactElement {
  return (
    <Badge theme="exploration" tier="cosmic">
      <Magnifier x={2} y={6} scale={1.1}>
        <Rock y={15} color={PALETTE.violet} />
        <Sparkle x={13} y={-14} radius={11} />
      </Magnifier>
    </Badge>
  );
}
