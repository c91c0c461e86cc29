import type { ReactElement } from 'react';
import { Ariane6 as Ariane6Rocket } from '../../parts/rockets/Ariane6';
import { Soyuz as SoyuzRocket } from '../../parts/rockets/Soyuz';
import { Spectrum as SpectrumRocket } from '../../parts/rockets/Spectrum';
import { VegaC as VegaCRocket } from '../../parts/rockets/VegaC';
import { RocketFrame } from './parts/RocketFrame';

export function Ariane6(): ReactElement {
  return (
    <RocketFrame heightMeters={63}>
      <Ariane6Rocket />
    </RocketFrame>
  );
}

export function Ariane62(): ReactElement {
  return (
    <RocketFrame heightMeters={63}>
      <Ariane6Rocket boosterCount={2} />
    </RocketFrame>
  );
}

export function VegaC(): ReactElement {
  return (
    <RocketFrame heightMeters={34.8}>
      <VegaCRocket />
    </RocketFrame>
  );
}

export function Spectrum(): ReactElement {
  return (
    <RocketFrame heightMeters={28}>
      <SpectrumRocket />
    </RocketFrame>
  );
}

export function Soyuz(): ReactElement {
  return (
    <RocketFrame heightMeters={49.5}>
      <SoyuzRocket />
    </RocketFrame>
  );
}
