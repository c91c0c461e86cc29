import type { ReactElement } from 'react';
import { Charon } from '../../parts/bodies/Charon';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Saturn } from '../../parts/bodies/Saturn';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { ApolloLander } from '../../parts/landers/ApolloLander';
import { MarsRover } from '../../parts/landers/MarsRover';
import { BowlCrater } from '../../parts/landers/sites/BowlCrater';
import { Mesa } from '../../parts/landers/sites/MarsDesert';
import { VeneraLander } from '../../parts/landers/VeneraLander';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills, Mountains, Rock } from '../../parts/scenery/terrain';
import { Plume, Shards, Slab, Volcano } from '../../parts/scenery/formations';
import { HuygensProbe, MessengerProbe } from '../../parts/landers/grounded-probes';
import { WorldCard } from './parts/WorldCard';

export function Moon(): ReactElement {
  return (
    <WorldCard
      skyColors={['#0D1033', '#33308A']}
      groundColors={['#9297D3', '#A9B0E0']}
      hasStars
      background={
        <>
          <Earth x={66} y={50} radius={28} />
          <Hills y={128} width={300} depth={40} height={40} seed={3} color="#7A7FC2" />
        </>
      }
    >
      <BowlCrater x={70} y={170} scale={0.4} />
      <ApolloLander x={204} y={180} scale={0.9} />
    </WorldCard>
  );
}

export function Mars(): ReactElement {
  return (
    <WorldCard
      skyColors={['#C9705F', '#FFD9A8']}
      groundColors={['#D9683F', '#B84A34']}
      background={
        <>
          <Glow x={56} y={44} radius={50} color={PALETTE.white} />
          <circle cx={56} cy={44} r={9} fill={PALETTE.white} />
          <Mesa x={70} y={134} scale={0.8} />
          <Mesa x={240} y={134} scale={1.1} />
        </>
      }
    >
      <Rock x={52} y={182} scale={0.7} color="#8F3630" />
      <MarsRover x={176} y={184} scale={0.9} />
    </WorldCard>
  );
}

export function Mercury(): ReactElement {
  return (
    <WorldCard
      skyColors={['#150F38', '#59356E']}
      groundColors={['#A88F8C', '#CDB5A6']}
      hasStars
      background={
        <>
          <Glow x={84} y={60} radius={110} color={PALETTE.gold} />
          <circle cx={84} cy={60} r={34} fill={PALETTE.cream} />
          <Hills y={130} width={300} depth={40} height={28} seed={5} color="#7D6580" />
        </>
      }
    >
      <BowlCrater x={74} y={168} scale={0.44} color="#CDB5A6" />
      <MessengerProbe x={212} y={180} scale={0.8} />
    </WorldCard>
  );
}

export function Venus(): ReactElement {
  return (
    <WorldCard
      skyColors={['#B8791F', '#FFE680']}
      groundColors={['#A85A36', '#7F4036']}
      background={
        <>
          <Cloud x={60} y={50} scale={0.8} color="#F5C857" />
          <Volcano x={206} y={132} scale={1.05} color="#B8703C" accentColor="#FF6A2B" />
        </>
      }
    >
      <Rock x={236} y={184} scale={0.8} color="#5E2F3A" />
      <VeneraLander x={96} y={186} />
    </WorldCard>
  );
}

export function Io(): ReactElement {
  return (
    <WorldCard
      skyColors={['#140B33', '#5A2270']}
      groundColors={['#F5B731', '#FFDC52']}
      hasStars
      background={
        <>
          <Jupiter x={214} y={72} radius={62} />
          <Hills y={132} width={300} depth={40} height={22} seed={2} color="#D9772F" />
        </>
      }
    >
      <ellipse cx={226} cy={176} rx={56} ry={12} fill="#8A3B4A" />
      <ellipse cx={226} cy={176} rx={46} ry={8} fill="#FF6A2B" />
      <Plume x={86} y={120} scale={0.7} color="#8FD8FF" accentColor={PALETTE.white} />
      <Volcano x={86} y={174} scale={0.74} color="#8A3B4A" accentColor="#FF6A2B" />
    </WorldCard>
  );
}

export function Europa(): ReactElement {
  return (
    <WorldCard
      skyColors={['#071238', '#1D4E9E']}
      groundColors={['#A8DDF7', '#E2F7FF']}
      hasStars
      background={
        <>
          <Jupiter x={84} y={62} radius={44} />
          <Mesa x={240} y={134} scale={0.6} color="#7FB4E8" />
        </>
      }
    >
      <path d="M20 200Q70 160 150 140M0 156Q90 160 170 200" fill="none" stroke="#C9705A" strokeWidth={6} />
      <Slab x={216} y={180} scale={0.7} color="#7CC8F2" accentColor="#F2FDFF" stripeColor="#C9705A" />
    </WorldCard>
  );
}

export function Titan(): ReactElement {
  return (
    <WorldCard
      skyColors={['#8F4420', '#FFB04D']}
      groundColors={['#A8622F', '#7D4630']}
      background={
        <>
          <Group opacity={0.55}>
            <Saturn x={212} y={54} radius={28} tilt={-20} />
          </Group>
          <Hills y={130} width={300} depth={40} height={32} seed={7} color="#D1843A" />
        </>
      }
    >
      <ellipse cx={216} cy={168} rx={76} ry={17} fill="#3B2A5E" />
      <path d="M180 163H226M210 173H256" stroke="#FFB04D" strokeWidth={2.5} />
      <HuygensProbe x={80} y={184} scale={0.85} />
    </WorldCard>
  );
}

export function Pluto(): ReactElement {
  return (
    <WorldCard
      skyColors={['#090B2B', '#1B1F66', '#4C9BF0']}
      groundColors={['#D9A5A0', '#FFEBDD']}
      hasStars
      background={
        <>
          <Charon x={226} y={46} radius={28} />
          <Sparkle x={52} y={36} radius={11} />
          <Mountains y={134} width={300} depth={40} height={66} seed={4} color="#9A9CE3" />
        </>
      }
    >
      <Shards x={84} y={182} scale={0.56} shape="blade" color="#FFFFFF" accentColor="#C3A2E8" />
      <Rock x={226} y={180} scale={0.7} color="#B5655F" />
    </WorldCard>
  );
}
