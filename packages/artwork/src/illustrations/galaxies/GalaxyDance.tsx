import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { GasStream } from '../../parts/deep-sky/GasStream';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';

export function GalaxyDance(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={64} />
      <GasStream
        curve={[
          { x: 70, y: 240 },
          { x: 40, y: 90 },
          { x: 350, y: 140 },
        ]}
        color={PALETTE.sky}
        hasStars
      />
      <GasStream
        curve={[
          { x: 336, y: 300 },
          { x: 360, y: 440 },
          { x: 50, y: 390 },
        ]}
        color={PALETTE.pink}
        hasStars
      />
      <GasStream
        curve={[
          { x: 170, y: 220 },
          { x: 200, y: 280 },
          { x: 250, y: 340 },
        ]}
        color={PALETTE.gold}
        hasStars
      />
      <SpiralGalaxy x={128} y={232} radius={104} inclination={38} tilt={-24} color={PALETTE.sky} />
      <SpiralGalaxy x={280} y={310} radius={94} inclination={42} tilt={-36} color={PALETTE.pink} seed={5} />
    </SceneFrame>
  );
}
