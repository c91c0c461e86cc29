import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { RadioDish } from '../../parts/scenery/instruments';
import { Mountains, Rock } from '../../parts/scenery/terrain';
import { Halo } from './parts/Halo';

const DISHES = [
  { x: 372, y: 346, scale: 0.36 },
  { x: 322, y: 358, scale: 0.58 },
  { x: 240, y: 382, scale: 0.98 },
  { x: 100, y: 430, scale: 1.75 },
];

export function RadioArray(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0A1A45', '#0F4F7A', '#2FB5AE', '#FFE6A8', '#FFE6A8']} />
      <Starfield seed={66} height={240} />
      <Halo x={306} y={88} radius={56} color={PALETTE.cyan} />
      <SpiralGalaxy x={306} y={88} radius={58} inclination={55} tilt={24} color={PALETTE.pink} />
      <Mountains y={340} seed={5} height={70} peakCount={5} color="#8A5FB8" />
      <Gradient colors={['#D9718A', '#4A2380']}>
        <rect y={338} width={400} height={102} />
      </Gradient>
      {DISHES.map((dish) => (
        <RadioDish key={dish.x} {...dish} />
      ))}
      <Rock x={338} y={424} color="#7A3F94" />
    </SceneFrame>
  );
}
