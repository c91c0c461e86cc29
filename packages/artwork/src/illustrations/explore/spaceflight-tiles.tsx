import type { ReactElement } from 'react';
import { Europa } from '../../parts/bodies/Europa';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Astronaut } from '../../parts/characters/Astronaut';
import { createRange } from '../../parts/core/geometry';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space, Starfield } from '../../parts/core/sky';
import { MarsRover } from '../../parts/landers/MarsRover';
import { Sls } from '../../parts/rockets/Sls';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills, Rock } from '../../parts/scenery/terrain';
import { ToyRocket } from '../../parts/scenery/vehicles';
import { Voyager } from '../../parts/spacecraft/Voyager';
import { ExploreFrame, TILE_SIZE } from './parts/ExploreFrame';

function BlueprintGrid(): ReactElement {
  const path = createRange(15)
    .map((index) => `M${index * 16 + 8} 0V160M0 ${index * 16 + 8}H240`)
    .join('');
  return <path d={path} stroke={PALETTE.cyan} strokeWidth={0.6} strokeOpacity={0.2} />;
}

function SpareParts(): ReactElement {
  return (
    <g fill="#7CF3FF22" stroke={PALETTE.cyan} strokeWidth={1.4} strokeDasharray="3 3.5">
      <path d="M24 50Q26 30 40 18 54 30 56 50Z" />
      <rect x={24} y={57} width={32} height={32} rx={4} />
      <path d="M198 84h12v8q10 8 12 24H186q2-16 12-24Z" />
    </g>
  );
}

export function RocketLab(): ReactElement {
  return (
    <ExploreFrame>
      <Sky {...TILE_SIZE} colors={['#1B2F9E', '#3B6DF0', '#B58BFF']} />
      <BlueprintGrid />
      <SpareParts />
      <Glow x={136} y={66} radius={80} color={PALETTE.cyan} opacity={0.4} />
      <Cloud x={196} y={170} scale={0.9} color="#E4D6FF" />
      <Cloud x={22} y={164} color="#E4D6FF" />
      <ToyRocket x={140} y={60} scale={1.02} rotation={32} />
      <Cloud x={96} y={180} scale={1.05} isMirrored />
    </ExploreFrame>
  );
}

export function SurfaceWalk(): ReactElement {
  return (
    <ExploreFrame>
      <Sky {...TILE_SIZE} colors={['#B4597F', '#FFB98A', '#FFD9A8']} />
      <Glow x={30} y={30} radius={48} color={PALETTE.white} />
      <circle cx={30} cy={30} r={7} fill={PALETTE.white} />
      <path d="M0 92 14 74H40L56 98 118 96 146 54H190L204 76H220L240 94V130H0Z" fill="#E5886A" />
      <path d="M176 54H190L204 76H220L240 94V130H194ZM32 74H40L56 98 42 110Z" fill="#CB6A5E" />
      <Hills y={116} width={240} height={18} color="#E2683F" depth={90} />
      <MarsRover x={186} y={128} scale={0.46} isMirrored />
      <Hills y={150} width={240} height={20} seed={2} color="#C44E36" depth={50} />
      <ellipse cx={88} cy={146} rx={26} ry={4} fill={PALETTE.shadow} opacity={0.3} />
      <Astronaut x={82} y={142} scale={0.92} pose="jump" visor="clear" skinTone="brown" rotation={5} />
      <Rock x={20} y={156} scale={0.7} color="#9C3F3F" />
      <Rock x={214} y={158} scale={0.5} color="#9C3F3F" />
    </ExploreFrame>
  );
}

export function Spacecraft(): ReactElement {
  return (
    <ExploreFrame>
      <Space {...TILE_SIZE} seed={4} tone="blue" starCount={44} />
      <Jupiter x={208} y={134} radius={74} tilt={-14} />
      <Europa x={208} y={28} radius={9} />
      <Voyager x={98} y={76} scale={0.92} rotation={-24} />
    </ExploreFrame>
  );
}

function ServiceTower(): ReactElement {
  const braces = createRange(8)
    .map((index) => `M78 ${44 + index * 13}h14l-14 13`)
    .join('');
  return (
    <path d={`M78 150V44h14V150M85 44V28M92 58h12M92 96h10${braces}`} fill="none" stroke="#4A2A86" strokeWidth={2} />
  );
}

export function Launches(): ReactElement {
  return (
    <ExploreFrame>
      <Sky {...TILE_SIZE} colors={['#35209A', '#C257B5', '#FFB070']} />
      <Starfield seed={3} width={240} height={70} starCount={22} />
      <Cloud x={198} y={76} scale={0.5} color="#F5A3CF" />
      <Cloud x={28} y={92} scale={0.42} color="#F5A3CF" />
      <Glow x={124} y={132} radius={100} color={PALETTE.gold} />
      <ServiceTower />
      <Gradient colors={[PALETTE.white, '#FFE483', PALETTE.orange]}>
        <path d="M115 108h18l10 52h-38Z" />
      </Gradient>
      <Sls x={124} y={111} scale={1.07} />
      <SmokeCloud x={122} y={170} scale={1.05} color="#FFF0E6" shadowColor="#F2B5CE" />
    </ExploreFrame>
  );
}
