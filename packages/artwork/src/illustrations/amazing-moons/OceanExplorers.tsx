import type { ReactElement } from 'react';
import { Europa } from '../../parts/bodies/Europa';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EuropaClipper } from '../../parts/spacecraft/EuropaClipper';
import { Juice } from '../../parts/spacecraft/Juice';

export function OceanExplorers(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={537} />
      <Jupiter x={76} y={186} radius={62} tilt={-10} />
      <Europa x={230} y={560} radius={232} />
      <Gradient colors={['#7CF3FFAA', '#7CF3FF11']}>
        <path d="M184 290 140 396Q210 420 280 388Z" />
      </Gradient>
      <path d="M172 330Q194 338 218 326M160 358Q200 372 244 352" fill="none" stroke={PALETTE.cyan} strokeWidth={2.5} />
      <Juice x={302} y={154} scale={0.8} rotation={12} />
      <EuropaClipper x={182} y={280} scale={1.35} rotation={-10} />
    </SceneFrame>
  );
}
