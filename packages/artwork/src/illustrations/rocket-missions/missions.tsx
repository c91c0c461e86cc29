import type { ReactElement, ReactNode } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Mars } from '../../parts/bodies/Mars';
import { Moon } from '../../parts/bodies/Moon';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Tycho } from '../../parts/characters/Tycho';
import { Frame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space, Starfield } from '../../parts/core/sky';
import { TeddyBear } from '../../parts/everyday/TeddyBear';
import { CloudBank } from '../../parts/rockets/CloudBank';
import { Cloud } from '../../parts/scenery/Cloud';
import { SoundingBalloon } from '../../parts/scenery/SoundingBalloon';
import { Mountains } from '../../parts/scenery/terrain';
import { ToyRocket } from '../../parts/scenery/vehicles';
import { AuroraPatch } from '../../parts/space-weather/AuroraPatch';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { DottedTrail, RadioWaves } from '../../parts/spacecraft/effects';
import { Hubble } from '../../parts/spacecraft/Hubble';
import { InternationalSpaceStation } from '../../parts/spacecraft/InternationalSpaceStation';
import { Satellite } from '../../parts/spacecraft/Satellite';

const SIZE = { width: 300, height: 200 };

function MissionFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <Frame {...SIZE} density={2.6}>
      {children}
    </Frame>
  );
}

export function Clouds(): ReactElement {
  return (
    <MissionFrame>
      <Sky {...SIZE} colors={['#2F8BF0', '#A5E4FF']} />
      <Glow x={30} y={20} radius={110} color={PALETTE.cream} />
      <CloudBank y={146} seed={2} colors={[PALETTE.white, PALETTE.violet]} />
      <ToyRocket x={196} y={78} scale={1.1} rotation={14} />
      <TeddyBear x={84} y={116} scale={0.52} rotation={-8} />
    </MissionFrame>
  );
}

export function Balloon(): ReactElement {
  return (
    <MissionFrame>
      <Sky {...SIZE} colors={['#1B1F7A', '#3B6DF0', '#9FE0FF']} />
      <Starfield seed={5} width={300} height={80} starCount={24} />
      <Cloud x={40} y={204} scale={0.7} />
      <Cloud x={262} y={206} scale={0.8} />
      <SoundingBalloon x={98} y={108} scale={0.8} rotation={-6} />
      <ToyRocket x={202} y={76} color={PALETTE.orange} />
    </MissionFrame>
  );
}

export function KarmanLine(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={6} tone="blue" />
      <EarthHorizon x={150} y={160} scale={0.8} />
      <DottedTrail path="M0 132Q150 92 300 132" />
      <ToyRocket x={98} y={76} scale={0.9} rotation={10} />
      <Astronaut x={196} y={128} scale={0.8} rotation={18} visor="clear" />
    </MissionFrame>
  );
}

export function Aurora(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={7} tone="teal" />
      <AuroraPatch y={140} scale={0.76} />
      <Mountains y={196} width={300} height={48} depth={10} />
      <ToyRocket x={160} y={72} scale={0.85} rotation={-12} color={PALETTE.violet} />
    </MissionFrame>
  );
}

export function FirstOrbit(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={8} />
      <DottedTrail path="M58 128a92 92 0 1 1 184 0 92 92 0 1 1-184 0" />
      <Earth x={150} y={128} radius={64} />
      <ToyRocket x={212} y={56} scale={0.68} rotation={124} />
    </MissionFrame>
  );
}

export function Telescope(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={9} tone="magenta" />
      <EarthHorizon x={130} y={168} scale={0.8} rotation={6} />
      <Hubble x={156} y={88} rotation={-20} />
    </MissionFrame>
  );
}

export function Station(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={10} tone="blue" />
      <EarthHorizon x={160} y={150} scale={0.8} rotation={-5} />
      <InternationalSpaceStation x={184} y={78} scale={0.92} rotation={-8} />
      <ToyRocket x={58} y={118} scale={0.52} rotation={62} color={PALETTE.green} />
    </MissionFrame>
  );
}

export function Navigation(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={11} tone="teal" />
      <Earth x={74} y={164} radius={84} longitude={10} />
      <path d="M92 134Q74 112 74 100a18 18 0 0 1 36 0Q110 112 92 134Z" fill={PALETTE.coral} />
      <circle cx={92} cy={100} r={7} fill={PALETTE.white} />
      <Satellite x={212} y={66} scale={0.8} rotation={36} />
    </MissionFrame>
  );
}

export function Weather(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={12} />
      <Earth x={222} y={132} radius={58} longitude={-80} />
      <Cloud x={236} y={104} scale={0.6} />
      <path d="M238 102l-10 18h9l-5 16 17-22h-9l6-12Z" fill={PALETTE.gold} />
      <RadioWaves x={112} y={96} rotation={28} scale={0.7} />
      <Satellite x={84} y={72} scale={0.72} rotation={-48} />
    </MissionFrame>
  );
}

export function MoonShot(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={13} tone="midnight" />
      <Earth x={34} y={170} radius={20} />
      <Moon x={224} y={80} radius={62} />
      <ToyRocket x={120} y={118} scale={0.7} rotation={60} color={PALETTE.blue} />
    </MissionFrame>
  );
}

export function Escape(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={14} tone="magenta" />
      <DottedTrail path="M50 118C0 130 30 200 84 170L126 136" />
      <Earth x={54} y={148} radius={20} />
      <ToyRocket x={204} y={76} scale={1.05} rotation={52} color={PALETTE.green} />
    </MissionFrame>
  );
}

export function MarsTransfer(): ReactElement {
  return (
    <MissionFrame>
      <Space {...SIZE} seed={15} tone="midnight" />
      <Mars x={216} y={116} radius={62} />
      <ToyRocket x={90} y={66} scale={0.78} rotation={106} color={PALETTE.sky} />
    </MissionFrame>
  );
}

export function FreeFlight(): ReactElement {
  return (
    <Frame width={400} height={200}>
      <Sky width={400} height={200} colors={['#24157F', '#7A3BD0', '#F27FB4', '#FFC98A']} />
      <Starfield seed={16} width={400} height={110} starCount={50} />
      <Moon x={346} y={52} radius={22} />
      <CloudBank y={146} seed={5} colors={['#F7A8CF', PALETTE.purple]} />
      <ToyRocket x={232} y={80} scale={1.15} rotation={32} />
      <CloudBank y={172} seed={8} colors={['#FFE6DA', PALETTE.pink]} />
      <Tycho x={92} y={88} scale={0.46} pose="cheer" rotation={-8} />
    </Frame>
  );
}
