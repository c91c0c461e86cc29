import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Mountains } from '../../parts/scenery/terrain';
import { CloudLayer } from './parts/CloudLayer';
import { RockyPlain } from './parts/RockyPlain';

function TrappedHeat({ x }: { x: number }): ReactElement {
  return (
    <Group x={x} y={356}>
      <path d="M0 0q-9-14 0-28t0-28 0-28C4-124 54-124 56-80" fill="none" stroke="#C21F3F" strokeWidth={7} />
      <Arrow from={{ x: 56, y: -80 }} to={{ x: 58, y: -20 }} color="#C21F3F" width={7} />
    </Group>
  );
}

export function HeatTrap(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={73} tone="ember" />
      <Sun x={44} y={112} radius={44} />
      <CloudLayer y={180} color="#FFF0C2" />
      <CloudLayer y={208} color="#FFD680" />
      <CloudLayer y={240} color="#FFB257" />
      <Gradient colors={['#FF8A3D00', '#FF6B4B']}>
        <rect y={240} width={400} height={150} />
      </Gradient>
      <Mountains y={376} height={40} peakCount={5} seed={3} hasSnow={false} color="#D95F3C" />
      <RockyPlain y={374} />
      <Arrow from={{ x: 66, y: 152 }} to={{ x: 126, y: 362 }} color="#E07A1F" width={11} />
      <Arrow from={{ x: 66, y: 152 }} to={{ x: 125, y: 358 }} color="#FFF06B" width={7} />
      <TrappedHeat x={180} />
      <TrappedHeat x={294} />
    </SceneFrame>
  );
}
