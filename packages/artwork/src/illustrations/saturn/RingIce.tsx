import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { Saturn } from '../../parts/bodies/Saturn';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Gradient } from '../../parts/core/paint';
import { Space, Sparkle } from '../../parts/core/sky';

const CHUNK_COUNT = 330;

function RingParticles(): ReactElement {
  const random = createRandom(8);
  return (
    <g>
      {createRange(CHUNK_COUNT).map((index) => {
        const proximity = (index / CHUNK_COUNT) ** 3;
        const x = random() * 400;
        return (
          <Chunk
            key={index}
            seed={index}
            x={x}
            y={268 - x * 0.1 + proximity * 185 + random() * 10}
            radius={1.4 + proximity * (3 + random() ** 3 * 24)}
            color={index % 3 === 0 ? '#FFEDC2' : '#DDF1FF'}
          />
        );
      })}
    </g>
  );
}

export function RingIce(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={512} tone="blue" />
      <Saturn x={316} y={196} radius={140} tilt={-6} hasRings={false} />
      <Gradient colors={['#F3DDB4', '#7A79C9', '#2A3590', '#1B2270']}>
        <path d="M0 266 400 226V440H0Z" />
      </Gradient>
      <RingParticles />
      <Chunk x={46} y={384} radius={66} seed={3} />
      <Chunk x={338} y={366} radius={52} seed={9} />
      <Tycho x={140} y={246} scale={0.62} rotation={-10} pose="cheer" />
      <Sparkle x={76} y={334} radius={12} />
      <Sparkle x={308} y={330} radius={10} />
    </SceneFrame>
  );
}
