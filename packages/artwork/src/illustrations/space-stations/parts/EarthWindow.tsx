import type { ReactElement } from 'react';
import { Sun } from '../../../parts/bodies/Sun';
import type { Point } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';
import { Starfield } from '../../../parts/core/sky';
import { EarthHorizon } from '../../../parts/spacecraft/EarthHorizon';
import { Porthole } from '../../../parts/spacecraft/Porthole';

export function EarthWindow(props: Point & { radius: number }): ReactElement {
  return (
    <Porthole {...props}>
      <Group x={-100} y={-100}>
        <Starfield seed={9} width={200} height={120} starCount={24} />
      </Group>
      <Sun x={-20} y={2} radius={20} coronaScale={4} />
      <EarthHorizon y={14} scale={0.55} />
    </Porthole>
  );
}
