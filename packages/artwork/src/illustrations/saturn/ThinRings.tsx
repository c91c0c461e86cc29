import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { Saturn } from '../../parts/bodies/Saturn';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Inset } from '../../parts/diagram/Inset';
import { House } from '../../parts/scenery/buildings';

function IceLayer(): ReactElement {
  const random = createRandom(6);
  return (
    <g>
      <rect x={-100} y={-36} width={200} height={74} fill={PALETTE.sky} fillOpacity={0.2} />
      {createRange(46).map((index) => (
        <Chunk
          key={index}
          seed={index}
          x={-100 + random() * 76}
          y={-28 + random() * 58}
          radius={3 + random() ** 2 * 10}
        />
      ))}
    </g>
  );
}

export function ThinRings(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={513} tone="magenta" />
      <Saturn x={200} y={184} radius={84} tilt={0} ringOpening={0.018} />
      <Gradient colors={['#FFF3D699', '#FFF3D611']}>
        <path d="M346 186 196 272 326 372Z" />
      </Gradient>
      <circle cx={346} cy={184} r={8} fill="none" stroke={PALETTE.cream} strokeWidth={3} />
      <Inset x={242} y={342} radius={88}>
        <IceLayer />
        <House x={38} y={38} scale={0.84} isLit />
        <Arrow from={{ x: -10, y: -32 }} to={{ x: -10, y: 34 }} color={PALETTE.gold} width={3} isDoubleHeaded />
      </Inset>
      <Tycho x={74} y={340} scale={0.48} pose="puzzled" />
    </SceneFrame>
  );
}
