import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { StationModule } from '../../parts/spacecraft/hardware';
import { VostokCapsule } from '../../parts/spacecraft/VostokCapsule';

export function Leonov(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={65} tone="magenta" />
      <Glow x={40} y={330} radius={170} color={PALETTE.orange} />
      <EarthHorizon x={220} y={340} rotation={-8} />
      <StationModule x={126} y={236} width={96} height={46} rotation={-78} />
      <ellipse cx={135} cy={193} rx={19} ry={7} transform="rotate(12 135 193)" fill={PALETTE.indigo} />
      <VostokCapsule x={112} y={314} rotation={70} />
      <path d="M135 192C150 120 210 160 200 240S250 350 284 256" fill="none" stroke={PALETTE.cream} strokeWidth={4} />
      <Astronaut
        x={262}
        y={318}
        rotation={20}
        scale={1.35}
        pose="float"
        visor="clear"
        skinTone="light"
        expression="wonder"
      />
    </SceneFrame>
  );
}
