import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { Voyager } from '../../parts/spacecraft/Voyager';
import { DistanceFrame } from './parts/DistanceFrame';

const EARTH_SYMBOL = <Earth radius={17} />;
const SUN_SYMBOL = <Sun radius={14} />;

export function MoonDistance(): ReactElement {
  return <DistanceFrame color={PALETTE.sky} start={EARTH_SYMBOL} end={<Moon radius={14} />} />;
}

export function VoyagerDistance(): ReactElement {
  return <DistanceFrame color={PALETTE.green} start={EARTH_SYMBOL} end={<Voyager scale={0.28} />} />;
}

export function LightMonth(): ReactElement {
  return <DistanceFrame color={PALETTE.gold} start={SUN_SYMBOL} end={<Sparkle x={0} y={0} radius={17} />} />;
}

export function ProximaDistance(): ReactElement {
  return <DistanceFrame color={PALETTE.orange} start={SUN_SYMBOL} end={<Star radius={10} color={PALETTE.coral} />} />;
}

export function AndromedaDistance(): ReactElement {
  return (
    <DistanceFrame
      color={PALETTE.pink}
      start={<SpiralGalaxy radius={23} armCount={4} hasBar />}
      end={<SpiralGalaxy radius={26} inclination={60} tilt={-40} />}
    />
  );
}
