import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Arrow } from '../../parts/diagram/Arrow';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { Hubble as HubblePart } from '../../parts/spacecraft/Hubble';
import { Porthole } from '../../parts/spacecraft/Porthole';

export function Hubble(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={93} tone="blue" />
      <EarthHorizon x={200} y={330} />
      <HubblePart x={226} y={206} rotation={-14} scale={1.4} />
      <path d="M66 226Q80 290 128 244" fill="none" stroke={PALETTE.gold} strokeWidth={2.5} />
      <Astronaut x={56} y={256} rotation={20} scale={0.8} pose="float" />
      <Porthole x={104} y={358} radius={50}>
        {createRange(6).map((index) => (
          <Glow key={index} {...getPolarPoint(34, index * 60)} radius={64} color={PALETTE.violet} opacity={0.45} />
        ))}
        <Glow radius={56} color={PALETTE.cream} />
      </Porthole>
      <Arrow from={{ x: 172, y: 364 }} to={{ x: 228, y: 364 }} color={PALETTE.gold} width={6} />
      <Porthole x={296} y={358} radius={50}>
        <SpiralGalaxy radius={92} />
      </Porthole>
    </SceneFrame>
  );
}
