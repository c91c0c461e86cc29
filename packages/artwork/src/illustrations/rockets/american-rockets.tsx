import type { ReactElement } from 'react';
import { AtlasV as AtlasVRocket } from '../../parts/rockets/AtlasV';
import { Electron as ElectronRocket } from '../../parts/rockets/Electron';
import { Falcon9 as Falcon9Rocket } from '../../parts/rockets/Falcon9';
import { FalconHeavy as FalconHeavyRocket } from '../../parts/rockets/FalconHeavy';
import { FireflyAlpha as FireflyAlphaRocket } from '../../parts/rockets/FireflyAlpha';
import { Neutron as NeutronRocket } from '../../parts/rockets/Neutron';
import { NewGlenn as NewGlennRocket } from '../../parts/rockets/NewGlenn';
import { Sls as SlsRocket } from '../../parts/rockets/Sls';
import { Starship as StarshipRocket } from '../../parts/rockets/Starship';
import { TerranR as TerranRRocket } from '../../parts/rockets/TerranR';
import { Vulcan as VulcanRocket } from '../../parts/rockets/Vulcan';
import { RocketFrame } from './parts/RocketFrame';

export function Falcon9(): ReactElement {
  return (
    <RocketFrame heightMeters={70}>
      <Falcon9Rocket />
    </RocketFrame>
  );
}

export function FalconHeavy(): ReactElement {
  return (
    <RocketFrame heightMeters={70}>
      <FalconHeavyRocket />
    </RocketFrame>
  );
}

export function Starship(): ReactElement {
  return (
    <RocketFrame heightMeters={124.4}>
      <StarshipRocket />
    </RocketFrame>
  );
}

export function Vulcan(): ReactElement {
  return (
    <RocketFrame heightMeters={61.6}>
      <VulcanRocket />
    </RocketFrame>
  );
}

export function Electron(): ReactElement {
  return (
    <RocketFrame heightMeters={18}>
      <ElectronRocket />
    </RocketFrame>
  );
}

export function Neutron(): ReactElement {
  return (
    <RocketFrame heightMeters={42.8}>
      <NeutronRocket />
    </RocketFrame>
  );
}

export function NewGlenn(): ReactElement {
  return (
    <RocketFrame heightMeters={98}>
      <NewGlennRocket />
    </RocketFrame>
  );
}

export function FireflyAlpha(): ReactElement {
  return (
    <RocketFrame heightMeters={31.7}>
      <FireflyAlphaRocket />
    </RocketFrame>
  );
}

export function AtlasV(): ReactElement {
  return (
    <RocketFrame heightMeters={52.4}>
      <AtlasVRocket />
    </RocketFrame>
  );
}

export function Sls(): ReactElement {
  return (
    <RocketFrame heightMeters={98.3}>
      <SlsRocket />
    </RocketFrame>
  );
}

export function TerranR(): ReactElement {
  return (
    <RocketFrame heightMeters={87}>
      <TerranRRocket />
    </RocketFrame>
  );
}
