import type { ReactElement } from 'react';
import { Comet } from '../../parts/bodies/Comet';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Sun } from '../../parts/bodies/Sun';
import { Frame, TileFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';

const CENTER = { x: 100, y: 100 };

export function GlowingSun(): ReactElement {
  return (
    <Frame width={200} height={200} density={4}>
      <Sun {...CENTER} radius={40} coronaScale={2.5} />
    </Frame>
  );
}

export function UprightEarth(): ReactElement {
  return (
    <TileFrame>
      <Earth {...CENTER} radius={80} latitude={0} longitude={-70} shading="none" hasClouds={false} />
      <path d="M23 100H178" stroke={PALETTE.gold} strokeWidth={5} strokeDasharray="8 10" />
    </TileFrame>
  );
}

export function PolarEarth(): ReactElement {
  return (
    <TileFrame>
      <Earth {...CENTER} radius={80} latitude={90} longitude={-90} shading="none" hasClouds={false} />
    </TileFrame>
  );
}

export function HollowJupiter(): ReactElement {
  return (
    <Frame width={200} height={200} density={4.5}>
      <Jupiter {...CENTER} radius={80} />
      <circle cx={100} cy={100} r={76} fill={PALETTE.deepShadow} fillOpacity={0.32} />
      <path d="M37 78Q44 55 62 43M34 89v1" fill="none" stroke={PALETTE.white} strokeWidth={4} strokeOpacity={0.55} />
    </Frame>
  );
}

export function CometHead(): ReactElement {
  return (
    <TileFrame>
      <Comet {...CENTER} radius={44} tailLength={0.1} />
    </TileFrame>
  );
}

/** Both tails start at the middle of the left edge. The dust tail curves downward. */
export function CometTails(): ReactElement {
  return (
    <Frame width={160} height={120}>
      <Gradient colors={['#FFF3D6EE', '#FFD98A99', '#FFB86B00']} direction="horizontal">
        <path d="M0 50Q80 50 146 82 138 106 116 118 60 78 0 72Z" />
        <path d="M0 56Q72 60 132 94L122 106Q62 72 0 67Z" />
      </Gradient>
      <Gradient colors={['#C9FAFF', '#4CC3FFBB', '#4C8DFF00']} direction="horizontal">
        <path d="M0 48 152 40V78L0 72Z" />
        <path d="M0 52 158 48 0 58ZM0 57 160 60 0 63ZM0 62 156 71 0 68Z" />
      </Gradient>
    </Frame>
  );
}

export function NearStar(): ReactElement {
  return (
    <TileFrame>
      <Star {...CENTER} radius={40} color={PALETTE.orange} glowScale={2.4} hasSpikes />
    </TileFrame>
  );
}

export function FarawayStars(): ReactElement {
  const random = createRandom(7);
  return (
    <Frame width={376} height={60}>
      <rect width={376} height={60} rx={30} fill={PALETTE.purple} opacity={0.45} />
      {createRange(15).map((index) => (
        <Sparkle key={index} x={24 + index * 23.5} y={13 + random() * 34} radius={3 + random() * 4} />
      ))}
    </Frame>
  );
}

export function BlueGalaxy(): ReactElement {
  return (
    <TileFrame>
      <SpiralGalaxy {...CENTER} radius={90} inclination={20} color={PALETTE.sky} />
    </TileFrame>
  );
}

export function PinkGalaxy(): ReactElement {
  return (
    <TileFrame>
      <SpiralGalaxy {...CENTER} radius={90} inclination={45} color={PALETTE.pink} hasBar seed={3} />
    </TileFrame>
  );
}

export function GoldGalaxy(): ReactElement {
  return (
    <TileFrame>
      <EllipticalGalaxy {...CENTER} radius={70} />
    </TileFrame>
  );
}
