import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { Constellation } from '../../parts/deep-sky/Constellation';
import { StarCluster } from '../../parts/deep-sky/StarCluster';
import { Bush, Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills, Rock } from '../../parts/scenery/terrain';

function MilkyWayBand(): ReactElement {
  return (
    <g>
      {createRange(9).map((index) => (
        <g key={index}>
          <Glow x={index * 50} y={326 - index * 23} radius={135 - index * 7} color="#FFD2C2" opacity={0.6} />
          <StarCluster x={index * 50} y={326 - index * 23} radius={85} seed={index} starCount={60} />
        </g>
      ))}
    </g>
  );
}

function Emu(): ReactElement {
  return (
    <g>
      <g fill="#21144F" opacity={0.92}>
        <path d="M298 165Q316 158 322 174L336 190 312 188C280 188 236 226 196 250 190 294 130 314 88 304L50 314 62 300 38 300 58 286 44 282C78 228 130 208 182 228 226 210 264 178 298 165Z" />
        <path fill="none" d="M128 300 104 330 54 346M150 294 146 326 104 354" stroke="#21144F" strokeWidth={7} />
      </g>
      <Sparkle x={310} y={174} radius={4} />
      <path fill="none" d="M160 254Q136 286 92 282M142 250Q124 270 98 268" stroke="#4A338C" strokeWidth={3} />
    </g>
  );
}

export function SkyEmu(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#160F48', '#3D1F78', '#A23F7C']} />
      <Starfield seed={14} height={350} />
      <MilkyWayBand />
      <Emu />
      <Constellation name="southern-cross" x={354} y={150} scale={0.8} unitsPerDegree={13} rotation={-15} />
      <ShadedShape path="M170 385 186 350Q190 340 206 340L300 336Q322 338 328 352L346 385Z" color="#C4553F" depth={10}>
        <path fill="none" d="M214 344l-6 36M244 342l-2 38M276 342l4 38" stroke="#93384A" strokeWidth={3} />
      </ShadedShape>
      <Hills y={390} height={12} color="#D9703F" />
      <Tree x={368} y={410} color="#2F7571" trunkColor="#EBD2C6" />
      <Bush x={30} y={425} color="#7C8A4E" />
      <Rock x={290} y={426} color="#A8493F" scale={0.7} />
      <Person
        x={210}
        y={432}
        scale={0.72}
        age="adult"
        skinTone="dark"
        hairStyle="curly"
        hairColor={PALETTE.lightMetal}
        pose="point"
        isMirrored
        clothingColor={PALETTE.sky}
      />
      <Person
        x={150}
        y={432}
        scale={0.68}
        skinTone="dark"
        hairStyle="curly"
        isFromBehind
        clothingColor={PALETTE.gold}
      />
    </SceneFrame>
  );
}
