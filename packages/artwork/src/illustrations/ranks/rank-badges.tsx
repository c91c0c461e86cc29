import type { ReactElement } from 'react';
import { Comet } from '../../parts/bodies/Comet';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { ToyRocket } from '../../parts/scenery/vehicles';
import { FacetedStar, METALS } from './parts/ornaments';
import { RankBadge } from './parts/RankBadge';

function HelmetEmblem(): ReactElement {
  return (
    <g>
      <rect x={-42} y={30} width={84} height={50} rx={22} fill={PALETTE.lightMetal} />
      <rect x={-46} y={-20} width={92} height={26} rx={8} fill={PALETTE.midMetal} />
      <rect x={-26} y={22} width={52} height={16} rx={7} fill={PALETTE.coral} />
      <circle cy={-8} r={39} fill={PALETTE.white} />
      <Gradient colors={[PALETTE.navy, PALETTE.purple]}>
        <rect x={-30} y={-30} width={60} height={46} rx={22} />
      </Gradient>
      <path d="M-21-8Q-20-20-7-22" fill="none" stroke={PALETTE.cyan} strokeWidth={5} />
      <Sparkle x={13} y={0} radius={8} color={PALETTE.gold} />
    </g>
  );
}

function RoverEmblem(): ReactElement {
  return (
    <g>
      <path d="M-60 34Q0 22 60 34V80H-60Z" fill="#FF9A5C" />
      <path d="M18-6V-30M-24-6-32-28" stroke={PALETTE.metal} strokeWidth={5} />
      <circle cx={-32} cy={-29} r={5} fill={PALETTE.gold} />
      <rect x={3} y={-45} width={34} height={20} rx={7} fill={PALETTE.white} />
      <circle cx={26} cy={-35} r={6} fill={PALETTE.navy} />
      <rect x={-38} y={-12} width={74} height={24} rx={8} fill={PALETTE.white} />
      <path d="M-26-2H-4" stroke={PALETTE.gold} strokeWidth={7} />
      {[-30, 0, 30].map((x) => (
        <circle key={x} cx={x} cy={22} r={9} fill={PALETTE.metal} stroke={PALETTE.navy} strokeWidth={8} />
      ))}
    </g>
  );
}

export function Rank0(): ReactElement {
  return (
    <RankBadge plate="hexagon" metal={METALS.bronze} enamelColors={['#23277F', '#4A45C2']} starCount={1}>
      <path d="M-2 8-20 46M-2 8 16 46" stroke={PALETTE.metal} strokeWidth={7} />
      <Group y={2} rotation={-28}>
        <rect x={-44} y={-6} width={20} height={12} rx={3} fill={PALETTE.gold} />
        <rect x={-30} y={-12} width={58} height={24} rx={5} fill={PALETTE.white} />
        <rect x={22} y={-16} width={18} height={32} rx={5} fill={PALETTE.sky} />
      </Group>
      <Sparkle x={-12} y={-38} radius={15} color={PALETTE.gold} />
    </RankBadge>
  );
}

export function Rank1(): ReactElement {
  return (
    <RankBadge plate="hexagon" metal={METALS.bronze} enamelColors={['#12307F', '#1F5FC4']} starCount={2}>
      <Earth y={-18} radius={33} hasClouds={false} />
      <path d="M-38 16 0 38 38 16" fill="none" stroke={PALETTE.white} strokeWidth={12} />
    </RankBadge>
  );
}

export function Rank2(): ReactElement {
  return (
    <RankBadge plate="hexagon" metal={METALS.bronze} enamelColors={['#8A2260', '#D6454F']} starCount={3}>
      {createRange(10).map((index) => (
        <path
          key={index}
          d="M0-39V-48"
          transform={`translate(0 -4) rotate(${index * 36})`}
          stroke={PALETTE.gold}
          strokeWidth={7}
        />
      ))}
      <Sun y={-4} radius={30} coronaScale={1.1} />
    </RankBadge>
  );
}

export function Rank3(): ReactElement {
  return (
    <RankBadge
      plate="shield"
      metal={METALS.silver}
      enamelColors={['#35209E', '#7A4FEA']}
      starCount={1}
      featherCount={1}
    >
      <Moon y={-3} radius={42} />
    </RankBadge>
  );
}

export function Rank4(): ReactElement {
  return (
    <RankBadge
      plate="shield"
      metal={METALS.silver}
      enamelColors={['#9E2F4F', '#F0663F']}
      starCount={2}
      featherCount={2}
    >
      <RoverEmblem />
    </RankBadge>
  );
}

export function Rank5(): ReactElement {
  return (
    <RankBadge
      plate="shield"
      metal={METALS.silver}
      enamelColors={['#0B4670', '#0F8F94']}
      starCount={3}
      featherCount={3}
    >
      <Saturn y={-4} radius={28} tilt={-32} ringOpening={0.34} />
    </RankBadge>
  );
}

export function Rank6(): ReactElement {
  return (
    <RankBadge plate="crest" metal={METALS.gold} enamelColors={['#141F7A', '#2558D6']} starCount={1} featherCount={3}>
      <Comet x={-17} y={18} radius={19} tailLength={104} tailAngle={-56} />
    </RankBadge>
  );
}

export function Rank7(): ReactElement {
  return (
    <RankBadge plate="crest" metal={METALS.gold} enamelColors={['#5A1670', '#B52F7F']} starCount={2} featherCount={4}>
      <ToyRocket x={7} y={-13} scale={0.78} rotation={32} color={PALETTE.sky} />
    </RankBadge>
  );
}

export function Rank8(): ReactElement {
  return (
    <RankBadge plate="crest" metal={METALS.gold} enamelColors={['#1A45B8', '#35A8F5']} starCount={3} featherCount={5}>
      <HelmetEmblem />
    </RankBadge>
  );
}

export function Rank9(): ReactElement {
  return (
    <RankBadge
      plate="octagon"
      metal={METALS.gold}
      enamelColors={['#171B70', '#3B4FE0']}
      starCount={4}
      featherCount={5}
      rayColor={PALETTE.cyan}
    >
      <Glow radius={56} color={PALETTE.cyan} />
      <FacetedStar y={2} scale={4.2} />
    </RankBadge>
  );
}

export function Rank10(): ReactElement {
  return (
    <RankBadge
      plate="octagon"
      metal={METALS.gold}
      enamelColors={['#1B0F55', '#5A1F9E']}
      starCount={5}
      featherCount={6}
      rayColor={PALETTE.pink}
      hasCrown
    >
      <SpiralGalaxy radius={56} tilt={-30} color="#D68BFF" />
    </RankBadge>
  );
}
