import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { Mountains } from '../../parts/scenery/terrain';
import { Airplane } from '../../parts/scenery/vehicles';
import { AuroraCurtain, OXYGEN_RED } from '../../parts/space-weather/AuroraCurtain';

export function GlowingAir(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={63} tone="midnight" />
      <AuroraCurtain
        y={200}
        height={170}
        color={OXYGEN_RED}
        topColor={OXYGEN_RED}
        phase={1}
        amplitude={12}
        opacity={0.8}
      />
      <AuroraCurtain y={296} height={80} color="#D060FF" phase={1} amplitude={12} />
      <AuroraCurtain y={272} height={150} topColor="#3DF5A7" phase={1} amplitude={12} />
      <Glow x={200} y={470} radius={220} color={PALETTE.blue} />
      <Mountains y={436} height={40} peakCount={8} color="#5560B4" depth={4} />
      <Cloud x={60} y={416} scale={0.45} color="#B4BAE8" />
      <Cloud x={340} y={414} scale={0.4} color="#B4BAE8" />
      <Airplane x={200} y={380} scale={0.42} />
    </SceneFrame>
  );
}
