import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { Satellite } from '../../parts/spacecraft/Satellite';

const RAINBAND_PATH = 'M-20-22C10-62 84-48 112 22 78-22 40-20 22 10Z';
function Hurricane({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <g transform="scale(1 0.58)">
        {createRange(6).map((index) => (
          <path key={index} d={RAINBAND_PATH} transform={`rotate(${index * 60})`} fill={color} />
        ))}
        <circle r={44} fill={color} />
        <path d="M-34 8A34 34 0 0 1 18-28M34-8A34 34 0 0 1-18 28" fill="none" stroke={PALETTE.metal} strokeWidth={4} />
        <circle r={11} fill={PALETTE.blue} />
      </g>
    </Group>
  );
}

export function Weather(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={33} tone="blue" />
      <EarthHorizon x={200} y={226} scale={1.15} />
      <Hurricane x={238} y={344} scale={1.3} color="#2548B8" />
      <Hurricane x={234} y={336} scale={1.3} color={PALETTE.white} />
      <Gradient colors={['#FFE58A99', '#FFE58A00']}>
        <path d="M126 196 370 320 130 390Z" />
      </Gradient>
      <Satellite x={108} y={172} rotation={-34} scale={0.98} />
    </SceneFrame>
  );
}
