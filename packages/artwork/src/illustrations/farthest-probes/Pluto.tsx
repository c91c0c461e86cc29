import type { ReactElement } from 'react';
import { Charon } from '../../parts/bodies/Charon';
import { Pluto as PlutoBody } from '../../parts/bodies/Pluto';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { Space } from '../../parts/core/sky';
import { NewHorizons } from '../../parts/spacecraft/NewHorizons';

export function Pluto(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={15} tone="teal" />
      <Charon x={60} y={164} radius={28} />
      <PlutoBody x={256} y={240} radius={122} />
      <Gradient colors={['#7CF3FF00', '#7CF3FF88']} direction="horizontal">
        <path d="M-10 280 100 316 88 366-10 300Z" />
      </Gradient>
      <NewHorizons x={118} y={342} rotation={8} scale={1.05} />
    </SceneFrame>
  );
}
