import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Chunk } from '../../parts/bodies/Chunk';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { RubblePile } from './parts/RubblePile';

export function SpacePotatoes(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={602} tone="teal" />
      <Glow x={190} y={200} radius={150} color={PALETTE.sky} opacity={0.35} />
      <Asteroid
        x={190}
        y={190}
        radius={112}
        tilt={-10}
        seed={5}
        color="#CF9C6E"
        outlinePath="M-96 6C-100-40-56-56-16-42S40-62 76-42 104 34 60 46 10 40-24 52-92 50-96 6Z"
      />
      <Asteroid x={98} y={328} radius={76} seed={8} color="#C9D6F5" />
      <Sparkle x={62} y={290} radius={15} />
      <Sparkle x={134} y={330} radius={8} />
      <RubblePile x={298} y={322} scale={0.66} />
      <Chunk x={372} y={264} radius={7} seed={1} color="#9C93B5" />
      <Chunk x={222} y={374} radius={5} seed={2} color="#9C93B5" />
    </SceneFrame>
  );
}
