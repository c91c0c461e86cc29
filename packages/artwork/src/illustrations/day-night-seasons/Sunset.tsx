import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { AMARA } from '../../parts/characters/person-presets';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Glow, Gradient } from '../../parts/core/paint';
import { Sky, Starfield } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { BirdFlock, DaytimeSun } from '../../parts/scenery/daylight';
import { Pine } from '../../parts/scenery/plants';
import { Mountains, Sea } from '../../parts/scenery/terrain';

function SunReflection(): ReactElement {
  return (
    <g>
      {createRange(8).map((index) => (
        <path
          d={`M${204 + index * 5 + (index % 2) * 10} ${304 + index * 11}h${92 - index * 11}`}
          fill="none"
          stroke="#FFE9A0"
          strokeWidth={4}
          key={index}
          opacity={0.95 - index * 0.1}
        />
      ))}
    </g>
  );
}

export function Sunset(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#241A78', '#6A3BC0', '#EE6AA0', '#FF9A62', '#FFD873']} height={300} />
      <Starfield seed={21} starCount={36} height={130} />
      <DaytimeSun x={252} y={278} scale={2} />
      <Cloud x={350} y={196} scale={0.9} color="#FFC0B0" />
      <Cloud x={56} y={172} scale={0.75} color="#F79AC0" />
      <BirdFlock x={210} y={176} color="#5A2A8A" />
      <Mountains x={-40} y={297} width={200} height={84} peakCount={2} color="#A04FAE" depth={2} hasSnow={false} />
      <Mountains x={330} y={297} width={110} height={56} peakCount={2} color="#A04FAE" depth={2} hasSnow={false} />
      <Sea y={296} depth={144} color="#D862A4" />
      <SunReflection />
      <Gradient colors={['#54309E', '#23176A']}>
        <path d="M0 346Q110 336 200 388T400 410V440H0Z" />
      </Gradient>
      <Pine x={22} y={362} scale={1.25} color="#3C2A92" trunkColor="#2A1670" />
      <Pine x={378} y={430} scale={0.75} color="#3C2A92" trunkColor="#2A1670" />
      <Person {...AMARA} x={92} y={384} pose="wave" scale={1.3} />
      <Tycho x={176} y={366} scale={0.42} pose="sleep" rotation={8} />
      {[
        { x: 60, y: 400 },
        { x: 130, y: 416 },
        { x: 214, y: 420 },
      ].map((firefly) => (
        <Glow key={firefly.x} {...firefly} radius={9} color="#FFF08A" opacity={1} />
      ))}
    </SceneFrame>
  );
}
