import type { ReactElement } from 'react';
import { createRange } from '../../parts/core/geometry';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { ApolloLander } from '../../parts/landers/ApolloLander';
import { LunarRover } from '../../parts/landers/LunarRover';
import { MarsHelicopter } from '../../parts/landers/MarsHelicopter';
import { MarsRover } from '../../parts/landers/MarsRover';
import { BowlCrater } from '../../parts/landers/sites/BowlCrater';
import { VeneraLander } from '../../parts/landers/VeneraLander';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Rock } from '../../parts/scenery/terrain';
import { Shards, Slab, Volcano } from '../../parts/scenery/formations';
import { MessengerProbe } from '../../parts/landers/grounded-probes';
import { SpriteFrame } from './parts/SpriteFrame';

export function Eagle(): ReactElement {
  return (
    <SpriteFrame>
      <ApolloLander scale={1.15} />
    </SpriteFrame>
  );
}

export function MoonBuggy(): ReactElement {
  return (
    <SpriteFrame>
      <LunarRover x={-6} scale={1.25} />
    </SpriteFrame>
  );
}

export function Flag(): ReactElement {
  return (
    <SpriteFrame shadowRadius={60}>
      <path d="M-40 0V-160H62" fill="none" stroke={PALETTE.lightMetal} strokeWidth={4} />
      <rect x={-38} y={-158} width={100} height={65} fill={PALETTE.white} />
      {createRange(7).map((index) => (
        <rect key={index} x={-38} y={index * 10 - 158} width={100} height={5} fill="#F0525F" />
      ))}
      <rect x={-38} y={-158} width={44} height={35} fill="#2F4FC4" />
      {createRange(20).map((index) => (
        <circle
          key={index}
          cx={(index % 5) * 8 - 32}
          cy={Math.floor(index / 5) * 8 - 152}
          r={1.5}
          fill={PALETTE.white}
        />
      ))}
      <path d="M16-158H30L22-93H8ZM48-158H62V-93H42Z" fill={PALETTE.shadow} opacity={0.12} />
      <Rock x={-42} y={5} scale={0.7} />
      {createRange(4).map((index) => (
        <ellipse
          key={index}
          cx={index * 22 - 4}
          cy={index % 2 ? 11 : 2}
          rx={9}
          ry={3}
          fill={PALETTE.shadow}
          opacity={0.45}
        />
      ))}
    </SpriteFrame>
  );
}

export function Perseverance(): ReactElement {
  return (
    <SpriteFrame shadowRadius={80}>
      <MarsRover x={-8} scale={1.05} />
    </SpriteFrame>
  );
}

export function Ingenuity(): ReactElement {
  return (
    <SpriteFrame shadowRadius={56}>
      <MarsHelicopter y={-26} scale={1.5} />
    </SpriteFrame>
  );
}

export function DustDevil(): ReactElement {
  return (
    <SpriteFrame shadowRadius={56}>
      <path d="M-6 0C-34-50 14-80-56-156H68C20-90 6-60 8 0Z" fill="#F7C9A0" opacity={0.75} />
      {createRange(9).map((index) => (
        <ellipse
          key={index}
          cx={index * 1.6 - 6}
          cy={-14 - index * 18}
          rx={14 + index ** 2 * 0.8}
          ry={4 + index}
          fill={index % 2 ? '#E9A072' : '#FFE2C2'}
          opacity={0.85}
        />
      ))}
      <Cloud x={-20} y={5} scale={0.5} color="#F2B488" />
      <Cloud x={24} y={6} scale={0.4} color="#FFD9B3" />
    </SpriteFrame>
  );
}

export function Messenger(): ReactElement {
  return (
    <SpriteFrame>
      <BowlCrater y={-18} scale={0.62} color="#CDB5A6" />
      <MessengerProbe y={-16} scale={0.95} />
      <Rock x={-52} y={12} scale={0.6} color="#A88F8C" />
    </SpriteFrame>
  );
}

export function PolarIce(): ReactElement {
  return (
    <SpriteFrame>
      <BowlCrater y={-18} scale={0.62} color="#A88F8C" />
      <Shards y={-14} scale={0.75} shape="crystal" color="#D8F8FF" accentColor="#7CCBF5" />
      <Sparkle x={42} y={-104} radius={9} />
    </SpriteFrame>
  );
}

export function WrinkleCliff(): ReactElement {
  return (
    <SpriteFrame>
      <Slab x={22} y={-38} scale={0.8} color="#9C8486" accentColor="#DCC7B4" />
      <Slab color="#B79C90" accentColor="#F0DEC6" />
    </SpriteFrame>
  );
}

export function Venera(): ReactElement {
  return (
    <SpriteFrame shadowRadius={84}>
      <VeneraLander scale={1.45} />
    </SpriteFrame>
  );
}

export function MaatMons(): ReactElement {
  return (
    <SpriteFrame>
      <Glow y={-90} radius={80} color={PALETTE.gold} />
      <Cloud x={26} y={-128} scale={0.8} color="#9A5A55" />
      <Cloud x={4} y={-96} scale={0.5} color="#B8705A" />
      <Volcano color="#7A3C44" accentColor={PALETTE.orange} />
    </SpriteFrame>
  );
}

export function PancakeDome(): ReactElement {
  return (
    <SpriteFrame>
      <ShadedShape path="M-92-2Q-92-48-60-52H60Q92-48 92-2Q0 18-92-2Z" color="#B5603C" depth={10} />
      <ellipse cy={-48} rx={74} ry={17} fill="#F2B15C" />
      <path
        d="M-52-48-22-44 0-52 26-45 54-50M-22-44-14-35M0-52-8-61M26-45 32-37M-66-26-70-8M-28-20-30-2M20-20 22-2M60-26 64-10"
        fill="none"
        stroke="#8A4238"
        strokeWidth={2.6}
      />
    </SpriteFrame>
  );
}
