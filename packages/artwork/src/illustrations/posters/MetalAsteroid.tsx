import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Psyche } from '../../parts/spacecraft/Psyche';
import { Halo } from './parts/Halo';

export function MetalAsteroid(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={52} tone="magenta" />
      <Halo x={228} y={300} radius={150} color={PALETTE.pink} />
      <Asteroid x={228} y={304} radius={150} seed={4} tilt={-14} color="#B4B9DE" />
      <Sparkle x={150} y={250} radius={16} />
      <Sparkle x={262} y={226} radius={10} color={PALETTE.cream} />
      <Sparkle x={196} y={338} radius={8} color={PALETTE.cream} />
      <Psyche x={146} y={124} scale={1.2} rotation={-18} />
    </SceneFrame>
  );
}
