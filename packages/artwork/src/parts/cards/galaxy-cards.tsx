import type { ReactElement } from 'react';
import { Rings, type Ring } from '../bodies/Rings';
import { Group } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import { BlackHole } from '../deep-sky/BlackHole';
import { EllipticalGalaxy } from '../deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../deep-sky/SpiralGalaxy';
import { Backdrop } from './Backdrop';
import type { CardArt } from './card-art';

const SOMBRERO_RINGS: Ring[] = [
  { innerRadius: 20, outerRadius: 60, color: '#FFEBC9' },
  { innerRadius: 59, outerRadius: 80, color: '#E8C2B0' },
  { innerRadius: 79, outerRadius: 100, color: '#5E3358' },
  { innerRadius: 99, outerRadius: 104, color: '#B8A8F0' },
];

function SombreroGalaxy(): ReactElement {
  return (
    <Group x={100} y={120} rotation={-26}>
      <EllipticalGalaxy radius={96} axisRatio={0.72} color="#FFE3C2" />
      <Rings radius={98} rings={SOMBRERO_RINGS} ringOpening={0.2}>
        <Glow y={-4} radius={50} color={PALETTE.white} opacity={1} />
        <path d="M-28 4C-24-28 24-28 28 4Z" fill="#FFF8E4" />
      </Rings>
    </Group>
  );
}

export const GALAXY_CARDS = {
  milkyWay: {
    background: (
      <Backdrop tone="midnight" motif="rays" seed={43}>
        <Glow x={100} y={120} radius={150} color={PALETTE.purple} />
      </Backdrop>
    ),
    subject: <SpiralGalaxy x={100} y={120} radius={102} armCount={4} tilt={-50} hasBar />,
    foreground: (
      <>
        <circle cx={100} cy={172} r={8} fill="none" stroke={PALETTE.gold} strokeWidth={1.6} />
        <Sparkle x={100} y={172} radius={6} color={PALETTE.gold} />
      </>
    ),
  },
  andromedaGalaxy: {
    background: <Backdrop tone="wine" motif="clouds" seed={44} />,
    subject: (
      <>
        <SpiralGalaxy x={100} y={120} radius={134} inclination={68} tilt={-52} armCount={3} color="#8F9BFF" />
        <EllipticalGalaxy x={46} y={72} radius={20} tilt={20} />
        <EllipticalGalaxy x={140} y={150} radius={11} axisRatio={0.9} />
      </>
    ),
  },
  whirlpoolGalaxy: {
    background: <Backdrop tone="midnight" motif="clouds" seed={46} />,
    subject: (
      <>
        <SpiralGalaxy x={98} y={136} radius={100} tilt={-106} color="#5FA8FF" seed={5} />
        <EllipticalGalaxy x={138} y={50} radius={32} axisRatio={0.85} />
      </>
    ),
  },
  sombreroGalaxy: { background: <Backdrop tone="violet" seed={45} />, subject: <SombreroGalaxy /> },
  blackHole: {
    background: (
      <Backdrop tone="midnight" motif="ripples" seed={47}>
        <Gradient colors={['#4CC3FF00', PALETTE.cyan, PALETTE.white, PALETTE.cyan, '#4CC3FF00']}>
          <path d="M-15-140H15L2 0 15 140H-15L-2 0Z" transform="translate(100 120) rotate(-24)" />
        </Gradient>
      </Backdrop>
    ),
    subject: <BlackHole x={100} y={120} radius={41} tilt={-24} />,
  },
} satisfies Record<string, CardArt>;
