import type { ReactElement } from 'react';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Plume, Shards, Slab, Volcano } from '../../parts/scenery/formations';
import { DragonflyDrone, HuygensProbe } from '../../parts/landers/grounded-probes';
import { SpriteFrame } from './parts/SpriteFrame';

export function Pele(): ReactElement {
  return (
    <SpriteFrame shadowRadius={72}>
      <Plume y={-52} scale={0.74} color="#8FD8FF" accentColor={PALETTE.white} />
      <Volcano scale={0.74} color="#8A3B4A" accentColor="#FF6A2B" />
    </SpriteFrame>
  );
}

export function LavaFountain(): ReactElement {
  return (
    <SpriteFrame>
      <ellipse rx={84} ry={13} fill="#6B2A45" />
      <ellipse rx={68} ry={8} fill={PALETTE.orange} />
      <Plume color="#FF6A2B" accentColor="#FFE066" />
    </SpriteFrame>
  );
}

export function Sulfur(): ReactElement {
  return (
    <SpriteFrame>
      <Shards shape="crystal" color="#FFF27A" accentColor="#F5A524" />
      <Sparkle x={-52} y={-122} radius={9} />
    </SpriteFrame>
  );
}

export function IceRaft(): ReactElement {
  return (
    <SpriteFrame>
      <Slab color="#7CC8F2" accentColor="#F2FDFF" stripeColor="#C9705A" />
    </SpriteFrame>
  );
}

export function WaterPlume(): ReactElement {
  return (
    <SpriteFrame shadowRadius={58}>
      <ellipse rx={52} ry={8} fill={PALETTE.white} />
      <ellipse rx={30} ry={4} fill={PALETTE.blue} />
      <Plume color={PALETTE.cyan} accentColor={PALETTE.white} />
    </SpriteFrame>
  );
}

export function SeaSalt(): ReactElement {
  return (
    <SpriteFrame>
      <ellipse rx={88} ry={12} fill="#E5B76B" />
      <Shards scale={0.85} shape="crystal" color={PALETTE.cream} accentColor="#E8BE82" />
    </SpriteFrame>
  );
}

export function Huygens(): ReactElement {
  return (
    <SpriteFrame shadowRadius={76}>
      <HuygensProbe />
    </SpriteFrame>
  );
}

export function Dragonfly(): ReactElement {
  return (
    <SpriteFrame shadowRadius={76}>
      <DragonflyDrone scale={1.08} />
    </SpriteFrame>
  );
}

export function MethaneRain(): ReactElement {
  return (
    <SpriteFrame shadowRadius={76}>
      <ellipse rx={70} ry={10} fill="#4A2F63" />
      <ellipse cx={-14} rx={24} ry={4} fill="none" stroke="#FFD08A" strokeWidth={1.5} />
      {createRange(14).map((index) => (
        <Group key={index} x={index * 9 - 58} y={-18 - ((index * 31) % 70)}>
          <path d="M0-10Q8 3 0 4Q-8 3 0-10Z" fill={PALETTE.cream} />
        </Group>
      ))}
      <Cloud y={-98} scale={1.5} color="#FFE6BD" />
    </SpriteFrame>
  );
}

export function FloatingHill(): ReactElement {
  return (
    <SpriteFrame>
      <ellipse rx={96} ry={13} fill={PALETTE.white} opacity={0.8} />
      <ShadedShape path="M-80 0-56-62-34-72-8-124 18-110 36-64 56-56 82 0Q0 14-80 0Z" color="#A9C4F5">
        <path d="M-8-124 4-60-10-30 8 10H90V-124Z" fill={PALETTE.shadow} opacity={0.25} />
        <path d="M-34-72-8-124 18-110 32-74 14-84 2-70-14-84Z" fill={PALETTE.white} opacity={0.9} />
      </ShadedShape>
    </SpriteFrame>
  );
}

export function IceVolcano(): ReactElement {
  return (
    <SpriteFrame>
      <Volcano color="#8FA5E8" accentColor="#EAFBFF" />
      <Sparkle x={-30} y={-104} radius={8} />
      <Sparkle x={24} y={-116} />
    </SpriteFrame>
  );
}

export function IceBlades(): ReactElement {
  return (
    <SpriteFrame>
      <Shards shape="blade" color="#FFE9F2" accentColor="#C3A2E8" />
    </SpriteFrame>
  );
}
