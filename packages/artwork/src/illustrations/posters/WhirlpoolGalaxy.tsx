import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { Halo } from './parts/Halo';

export function WhirlpoolGalaxy(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={51} tone="midnight" />
      <Halo x={184} y={262} radius={130} color={PALETTE.blue} />
      <SpiralGalaxy x={184} y={262} radius={188} tilt={20} color={PALETTE.sky} seed={51} />
      <EllipticalGalaxy x={312} y={104} radius={66} tilt={30} axisRatio={0.85} />
      <Star x={52} y={66} radius={5} color={PALETTE.pink} hasSpikes glowScale={4} />
    </SceneFrame>
  );
}
