import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { AMARA } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { CitySkyline } from '../../parts/scenery/buildings';
import { Bush } from '../../parts/scenery/plants';

function RoofTerrace(): ReactElement {
  return (
    <g>
      <rect y={392} width={400} height={48} fill="#231766" />
      <path d="M0 346H400" fill="none" stroke="#3C2A92" strokeWidth={6} />
      {createRange(14).map((index) => (
        <g key={index}>
          <rect x={8 + index * 30} y={346} width={4} height={48} fill="#3C2A92" />
          <Glow x={10 + index * 30} y={352} radius={11} color="#FFE483" opacity={1} />
        </g>
      ))}
      <Bush x={346} y={388} color="#2F9C96" />
      <path d="M322 386H370L364 420H328Z" fill="#C8567C" />
    </g>
  );
}

export function SpotAPlanet(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#14125A', '#33249A', '#8A48C0', '#FF8A8A', '#FFC873']} height={370} />
      <Starfield seed={37} height={240} />
      <Sparkle x={60} y={150} radius={7} />
      <Sparkle x={186} y={132} radius={6} />
      <Sparkle x={366} y={136} radius={6} />
      <Glow x={292} y={196} radius={60} color="#FFF3D6" opacity={0.9} />
      <circle cx={292} cy={196} r={7} fill={PALETTE.white} />
      <OrbitPath x={292} y={196} radius={26} color={PALETTE.cream} isDashed />
      <CitySkyline y={394} height={124} color="#6A44B4" seed={6} />
      <RoofTerrace />
      <Person
        x={84}
        y={416}
        age="adult"
        skinTone="dark"
        hairStyle="short"
        hairColor="#4A2838"
        hasBeard
        clothingColor={PALETTE.green}
        scale={1.4}
      />
      <Person {...AMARA} x={170} y={418} pose="point" scale={1.45} />
    </SceneFrame>
  );
}
