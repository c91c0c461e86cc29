import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { Satellite } from '../../parts/spacecraft/Satellite';

const RAINBAND_COUNT = 5;
const RAINBAND_PUFFS = createRange(22).map((index) => ({
  ...getPolarPoint(26 + index * 3.8, index * 8.5),
  radius: 17 - index * 0.56,
}));

function Hurricane({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <g transform="scale(1 0.62)" fill={color}>
        {createRange(RAINBAND_COUNT).map((index) => (
          <Group key={index} rotation={(index * 360) / RAINBAND_COUNT}>
            {RAINBAND_PUFFS.map(({ x, y, radius }) => (
              <circle key={radius} cx={x} cy={y} r={radius} />
            ))}
          </Group>
        ))}
        <circle r={40} />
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
      <Gradient colors={['#FFE58A99', '#FFE58A00']}>
        <path d="M126 196 370 320 130 390Z" />
      </Gradient>
      <Hurricane x={244} y={342} scale={1.25} color="#2548B8" />
      <Hurricane x={240} y={336} scale={1.25} color={PALETTE.white} />
      <Satellite x={108} y={172} rotation={-34} scale={0.98} />
    </SceneFrame>
  );
}
