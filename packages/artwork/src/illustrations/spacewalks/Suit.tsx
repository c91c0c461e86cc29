import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { StationInterior } from '../../parts/spacecraft/StationInterior';

export function Suit(): ReactElement {
  return (
    <SceneFrame>
      <StationInterior colors={[PALETTE.navy, '#3050C8']} />
      <Gradient colors={['#7CF3FF00', '#7CF3FF77']}>
        <path d="M60 90H340L296 398H104Z" />
      </Gradient>
      <ellipse cx={200} cy={408} rx={104} ry={20} fill={PALETTE.blue} />
      <ellipse cx={200} cy={398} rx={104} ry={18} fill={PALETTE.cyan} />
      <Astronaut x={200} y={400} scale={2.2} />
      <path d="M226 166 290 150M142 204 96 190M228 340 290 350" stroke={PALETTE.gold} strokeWidth={2.4} />
    </SceneFrame>
  );
}
