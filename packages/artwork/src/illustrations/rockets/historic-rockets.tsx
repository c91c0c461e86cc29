import type { ReactElement } from 'react';
import { SaturnV as SaturnVRocket } from '../../parts/rockets/SaturnV';
import { SpaceShuttle as SpaceShuttleRocket } from '../../parts/rockets/SpaceShuttle';
import { Vostok as VostokRocket } from '../../parts/rockets/Vostok';
import { RocketFrame } from './parts/RocketFrame';

export function SaturnV(): ReactElement {
  return (
    <RocketFrame heightMeters={110.6}>
      <SaturnVRocket />
    </RocketFrame>
  );
}

export function SpaceShuttle(): ReactElement {
  return (
    <RocketFrame heightMeters={56.1}>
      <SpaceShuttleRocket />
    </RocketFrame>
  );
}

export function Vostok(): ReactElement {
  return (
    <RocketFrame heightMeters={38.4}>
      <VostokRocket />
    </RocketFrame>
  );
}
