import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { scatterPoints } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { FoilBox, SolarWing } from '../../parts/spacecraft/hardware';

function Hayabusa2(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-50-24H50" fill="none" stroke={PALETTE.metal} strokeWidth={3} />
      <SolarWing x={44} y={-24} length={92} width={46} />
      <SolarWing x={-44} y={-24} length={92} width={46} isMirrored />
      <ShadedShape path="M-6 26H6V70L13 86H-13L-6 70Z" color={PALETTE.lightMetal}>
        <path d="M-7 44H7M-7 52H7M-7 60H7" fill="none" stroke={PALETTE.darkMetal} strokeWidth={2} />
      </ShadedShape>
      <FoilBox width={68} height={60} />
      {[-18, 18].map((x) => (
        <ellipse key={x} cx={x} cy={-34} rx={17} ry={7} fill={PALETTE.white} />
      ))}
      <circle cx={-8} cy={6} r={12} fill={PALETTE.lightMetal} />
      <circle cx={-8} cy={6} r={7} fill="#B56A45" />
    </Group>
  );
}

function Boulders(): ReactElement {
  const random = createRandom(5);
  return (
    <g>
      {createRange(90).map((index) => (
        <Chunk
          key={index}
          seed={index}
          x={random() * 400}
          y={356 + index}
          radius={4 + random() ** 3 * (10 + index * 0.3)}
          color={index % 2 === 0 ? '#766C9C' : '#574D82'}
        />
      ))}
    </g>
  );
}

export function RyuguSample(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={604} tone="violet" />
      <path d="M0 362Q200 322 400 362V440H0Z" fill="#443A70" />
      <Boulders />
      <Glow x={200} y={344} radius={76} color={PALETTE.cream} opacity={0.6} />
      <Hayabusa2 x={200} y={228} scale={1.36} />
      {scatterPoints(2, 30, 56).map(({ x, y, weight }, index) => (
        <Chunk
          key={index}
          seed={index}
          x={200 + x * 1.5}
          y={326 + y * 0.5}
          radius={1.6 + weight * 3.6}
          color="#B9AEC2"
        />
      ))}
    </SceneFrame>
  );
}
