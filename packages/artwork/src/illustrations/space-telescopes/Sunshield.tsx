import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { LightRays } from '../../parts/diagram/LightRays';
import { Jwst } from '../../parts/spacecraft/Jwst';

export function Sunshield(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={25} tone="blue" />
      <Glow x={150} y={470} radius={250} color={PALETTE.orange} opacity={1} />
      <Sun x={170} y={500} radius={84} />
      <LightRays x={186} y={412} angle={-84} length={44} count={5} spacing={52} spread={6} />
      <Glow x={210} y={190} radius={130} color={PALETTE.sky} opacity={0.35} />
      <Jwst x={204} y={242} rotation={6} scale={1.8} />
    </SceneFrame>
  );
}
