import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';

const PARTICLE_COLORS = ['#F0355E', PALETTE.purple, PALETTE.white, '#F0355E', PALETTE.sky];

function Particles(): ReactElement {
  const random = createRandom(71);
  return (
    <g>
      {createRange(90).map((index) => (
        <Group
          key={index}
          x={(index % 9) * 44 + 8 + random() * 30}
          y={Math.floor(index / 9) * 44 + 6 + random() * 30}
          rotation={random() * 360}
          scale={0.5 + random() * 0.9}
        >
          {index % 4 === 0 ? (
            <path fill="none" d="M-20 0q4-10 8 0t8 0 8 0 8 0 8 0" stroke={PALETTE.cream} strokeWidth={3} />
          ) : (
            <g>
              <path d="M0-9-34 0 0 9Z" fill={PALETTE.cream} fillOpacity={0.45} />
              <circle r={10} fill={PARTICLE_COLORS[index % 5]} />
              <circle cx={3} cy={-3} r={3} fill={PALETTE.white} fillOpacity={0.6} />
            </g>
          )}
        </Group>
      ))}
    </g>
  );
}

export function ParticleSoup(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#E8456B', '#FF8A3D', '#FFB83D', '#FF7A3D']} />
      <Glow x={60} y={180} radius={140} color={PALETTE.cream} opacity={0.5} />
      <Glow x={340} y={380} radius={150} color={PALETTE.cream} opacity={0.5} />
      <Particles />
      <Glow x={200} y={262} radius={120} color={PALETTE.cream} />
      <Tycho x={200} y={262} scale={0.78} rotation={-10} pose="cheer" />
    </SceneFrame>
  );
}
