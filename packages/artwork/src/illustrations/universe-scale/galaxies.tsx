import type { ReactElement } from 'react';
import { GALAXY_CARDS } from '../../parts/cards/galaxy-cards';
import { PALETTE } from '../../parts/core/palette';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { Nebula } from '../../parts/deep-sky/Nebula';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { CardSubject } from './parts/CardSubject';
import { GlowFrame } from './parts/GlowFrame';
import { Specks } from './parts/Specks';

export function DwarfGalaxy(): ReactElement {
  return (
    <GlowFrame axisRatio={0.76}>
      <EllipticalGalaxy radius={92} axisRatio={0.76} />
    </GlowFrame>
  );
}

export function MagellanicCloud(): ReactElement {
  return (
    <GlowFrame axisRatio={0.8}>
      <g transform="scale(1 0.8)">
        <Nebula radius={92} seed={9} colors={[PALETTE.blue, '#8F9BFF']} />
      </g>
      <EllipticalGalaxy radius={58} axisRatio={0.3} tilt={-22} color="#FFE3C2" />
      <Specks count={12} radius={62} innerRadius={26} speckRadius={4} color={PALETTE.pink} />
    </GlowFrame>
  );
}

export function SombreroGalaxy(): ReactElement {
  return (
    <GlowFrame axisRatio={0.68}>
      <CardSubject scale={0.9} rotation={26}>
        {GALAXY_CARDS.sombreroGalaxy.subject}
      </CardSubject>
    </GlowFrame>
  );
}

export function MilkyWay(): ReactElement {
  return (
    <GlowFrame>
      <CardSubject scale={0.92}>
        {GALAXY_CARDS.milkyWay.subject}
        {GALAXY_CARDS.milkyWay.foreground}
      </CardSubject>
    </GlowFrame>
  );
}

export function AndromedaGalaxy(): ReactElement {
  return (
    <GlowFrame axisRatio={0.54}>
      <SpiralGalaxy radius={94} inclination={64} tilt={-10} armCount={3} color="#8F9BFF" />
    </GlowFrame>
  );
}

export function CondorGalaxy(): ReactElement {
  return (
    <GlowFrame axisRatio={0.5}>
      <SpiralGalaxy radius={94} inclination={70} color="#5FC8FF" seed={3} hasBar />
      <EllipticalGalaxy x={8} y={-36} radius={12} />
    </GlowFrame>
  );
}
