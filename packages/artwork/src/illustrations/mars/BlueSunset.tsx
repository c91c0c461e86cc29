import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Mesa } from '../../parts/landers/sites/MarsDesert';
import { Hills, Rock } from '../../parts/scenery/terrain';

function DustDevil(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(22).map((index) => (
        <ellipse
          key={index}
          cx={Math.sin(index * 0.3) * 9}
          cy={-index * 5.5}
          rx={5 + index * 1.2}
          ry={4 + index * 0.2}
          fill="#FFDDB8"
          opacity={0.6 - index * 0.02}
        />
      ))}
    </Group>
  );
}

export function BlueSunset(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#6A3A78', '#C77F86', '#F5B080', '#F5B080']} />
      <Glow x={204} y={268} radius={230} color="#4F6FF5" opacity={1} />
      <Glow x={204} y={268} radius={170} color="#3FA5FF" opacity={1} />
      <Glow x={204} y={268} radius={100} color="#BDEBFF" opacity={1} />
      <circle cx={204} cy={268} r={11} fill={PALETTE.white} />
      <Mesa x={50} y={312} scale={0.9} color="#6E5088" />
      <Mesa x={330} y={312} scale={0.6} color="#6E5088" />
      <Hills y={316} height={18} seed={2} color="#A85A6E" />
      <Hills y={362} height={30} seed={5} color="#B5504F" />
      <DustDevil x={328} y={350} scale={1.15} />
      <Hills y={414} height={34} seed={8} color="#7C3550" />
      <Astronaut x={104} y={408} scale={1.15} visor="gold" />
      <Rock x={290} y={426} scale={1.1} color="#7C3F55" />
      <Rock x={334} y={432} scale={0.5} color="#7C3F55" />
    </SceneFrame>
  );
}
