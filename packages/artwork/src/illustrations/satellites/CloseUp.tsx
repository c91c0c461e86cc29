import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Space } from '../../parts/core/sky';
import { LightRays } from '../../parts/diagram/LightRays';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { RadioWaves, ThrusterPlume } from '../../parts/spacecraft/effects';
import { Satellite } from '../../parts/spacecraft/Satellite';

export function CloseUp(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={27} tone="teal" />
      <Sun x={14} y={100} radius={58} />
      <LightRays x={52} y={166} angle={66} length={66} spacing={22} />
      <EarthHorizon x={240} y={408} />
      <Group x={204} y={250} rotation={-14}>
        <RadioWaves y={92} rotation={90} count={4} spacing={15} halfAngle={36} />
        <ThrusterPlume x={13} y={-58} rotation={180} scale={0.8} />
        <Satellite scale={2} />
      </Group>
    </SceneFrame>
  );
}
