import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Starfield } from '../../parts/core/sky';
import { LightRays } from '../../parts/diagram/LightRays';
import { Thermometer } from '../../parts/diagram/Thermometer';

export function Outside(): ReactElement {
  return (
    <SceneFrame>
      <Gradient colors={['#E8663A', '#6A2590', '#0F2070']} direction="horizontal">
        <rect width={400} height={440} />
      </Gradient>
      <Starfield seed={14} />
      <Sun x={20} y={140} radius={62} />
      <LightRays x={86} y={166} length={44} angle={24} spread={12} />
      <path d="M230 160 400 220V440L190 350Z" fill={PALETTE.night} opacity={0.35} />
      <Glow x={350} y={330} radius={90} color={PALETTE.sky} opacity={0.5} />
      <Astronaut x={186} y={384} scale={1.85} rotation={8} pose="float" />
      <Thermometer x={48} y={370} color={PALETTE.coral} columnHeight={82} />
      <Thermometer x={352} y={370} color={PALETTE.sky} columnHeight={20} />
    </SceneFrame>
  );
}
