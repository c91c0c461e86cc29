import type { ReactElement } from 'react';
import { Gslv as GslvRocket } from '../../parts/rockets/Gslv';
import { H3 as H3Rocket } from '../../parts/rockets/H3';
import { LongMarch10 as LongMarch10Rocket } from '../../parts/rockets/LongMarch10';
import { LongMarch2F as LongMarch2FRocket } from '../../parts/rockets/LongMarch2F';
import { LongMarch5 as LongMarch5Rocket } from '../../parts/rockets/LongMarch5';
import { Lvm3 as Lvm3Rocket } from '../../parts/rockets/Lvm3';
import { Nuri as NuriRocket } from '../../parts/rockets/Nuri';
import { Pslv as PslvRocket } from '../../parts/rockets/Pslv';
import { Sslv as SslvRocket } from '../../parts/rockets/Sslv';
import { RocketFrame } from './parts/RocketFrame';

export function H3(): ReactElement {
  return (
    <RocketFrame heightMeters={63}>
      <H3Rocket />
    </RocketFrame>
  );
}

export function Lvm3(): ReactElement {
  return (
    <RocketFrame heightMeters={43.4}>
      <Lvm3Rocket />
    </RocketFrame>
  );
}

export function Gslv(): ReactElement {
  return (
    <RocketFrame heightMeters={49.1}>
      <GslvRocket />
    </RocketFrame>
  );
}

export function Pslv(): ReactElement {
  return (
    <RocketFrame heightMeters={44}>
      <PslvRocket />
    </RocketFrame>
  );
}

export function Sslv(): ReactElement {
  return (
    <RocketFrame heightMeters={34}>
      <SslvRocket />
    </RocketFrame>
  );
}

export function LongMarch2F(): ReactElement {
  return (
    <RocketFrame heightMeters={58.3}>
      <LongMarch2FRocket />
    </RocketFrame>
  );
}

export function LongMarch5(): ReactElement {
  return (
    <RocketFrame heightMeters={57}>
      <LongMarch5Rocket />
    </RocketFrame>
  );
}

export function LongMarch10(): ReactElement {
  return (
    <RocketFrame heightMeters={92.5}>
      <LongMarch10Rocket />
    </RocketFrame>
  );
}

export function Nuri(): ReactElement {
  return (
    <RocketFrame heightMeters={47.2}>
      <NuriRocket />
    </RocketFrame>
  );
}
