import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Halo } from './parts/Halo';

/** From the farthest pair of walls to the nearest. `gap` is the half width of the canyon at its rim. */
const WALLS = [
  { x: 226, y: 196, gap: 26, colors: ['#F2A582', '#D9806E'] },
  { x: 196, y: 216, gap: 62, colors: ['#E07F58', '#B85A68'] },
  { x: 232, y: 252, gap: 100, colors: ['#C4553F', '#7A2F62'] },
  { x: 244, y: 322, gap: 124, colors: ['#8A3040', '#451A5A'] },
];

function CanyonWall({ colors, ...transform }: TransformProps & { colors: string[] }): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={colors}>
        <path d="M-260-6-60-4 0 0 6 30 20 38 26 74 44 86 54 130 96 190 120 250H-260Z" />
      </Gradient>
      <path
        d="M-260 30-2 34M-260 80 24 82M-260 126 44 132"
        stroke={PALETTE.shadow}
        strokeWidth={5}
        strokeOpacity={0.12}
      />
      <path d="M-260-6-60-4-1 0" fill="none" stroke="#FFD3A8" strokeWidth={3} strokeOpacity={0.7} />
    </Group>
  );
}

export function MarsCanyon(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#B8586A', '#FFD9A8', '#FFD9A8']} />
      <Halo x={240} y={112} radius={30} color={PALETTE.white} />
      <circle cx={240} cy={112} r={14} fill={PALETTE.white} />
      <Gradient colors={['#F7BE96', '#D9785F', '#7A2F62']}>
        <rect y={214} width={400} height={226} />
      </Gradient>
      {WALLS.map(({ x, y, gap, colors }) => (
        <Group key={y} x={x} y={y}>
          <CanyonWall x={-gap} colors={colors} />
          <CanyonWall x={gap} y={6} colors={colors} isMirrored />
        </Group>
      ))}
      <Astronaut x={74} y={321} scale={0.78} pose="wave" />
    </SceneFrame>
  );
}
