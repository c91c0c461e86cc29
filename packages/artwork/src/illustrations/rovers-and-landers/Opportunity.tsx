import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Hills, Rock } from '../../parts/scenery/terrain';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { MarsPanorama } from './parts/MarsPanorama';
import { SolarRover } from './parts/SolarRover';

function DustWall({ color, seed, ...transform }: TransformProps & { color: string; seed: number }): ReactElement {
  const random = createRandom(seed);
  return (
    <Group {...transform}>
      <path d="M0 0 80-290H240V30H0Z" fill={color} />
      {createRange(8).map((index) => (
        <circle key={index} cx={index * 11 + random() * 16} cy={-index * 40 - 8} r={32 + random() * 10} fill={color} />
      ))}
    </Group>
  );
}

export function Opportunity(): ReactElement {
  return (
    <SceneFrame>
      <MarsPanorama horizonY={300} seed={12} skyColors={['#6A2F70', '#D9705A', '#FFC07A']} />
      <DustWall x={226} y={286} seed={1} color="#C2664F" />
      <DustWall x={282} y={286} seed={2} color="#96464C" />
      <DustWall x={340} y={286} seed={3} color="#66304F" />
      <Hills y={326} seed={4} height={24} color="#D4623F" />
      <Hills y={444} seed={7} height={30} color="#A8433C" depth={10} />
      <DottedTrail path="M10 326C120 330-30 380 130 388M28 326C140 332 0 370 140 378" color="#8A3438" />
      <SolarRover x={200} y={392} scale={1.7} />
      <Rock x={356} y={404} color="#9A4040" />
    </SceneFrame>
  );
}
