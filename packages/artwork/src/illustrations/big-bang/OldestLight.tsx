import type { ReactElement } from 'react';
import { Mottling } from '../../parts/bodies/surface';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

function MicrowaveSky(): ReactElement {
  return (
    <g>
      <Sky colors={['#2A4FC9', '#4FA8E8']} />
      {['#1F35A8', '#6FD6F0', '#FFC85C', '#FF7A3D'].map((color, index) => (
        <Group key={color} x={200} y={150} scale={2.7}>
          <Mottling seed={index + 3} count={520} maxRadius={4.4 - index * 0.6} color={color} opacity={0.55} />
        </Group>
      ))}
      <Sky colors={['#FFE6C400', '#FFE6C420', '#FFE6C4F0', '#FFE6C4']} />
    </g>
  );
}

function HornAntenna(): ReactElement {
  return (
    <g>
      <ellipse cx={204} cy={388} rx={110} ry={11} fill="#4A529E" />
      <path
        fill="none"
        d="M116 384 130 310 176 384 220 320 260 384 290 320 296 384ZM130 310V384"
        stroke="#5F68B5"
        strokeWidth={5}
      />
      <ellipse cx={190} cy={284} rx={20} ry={72} fill="none" stroke="#4A529E" strokeWidth={7} />
      <ShadedShape path="M92 284 250 196 326 184Q350 270 304 336L92 306Z" color={PALETTE.lightMetal} depth={9}>
        <path d="M130 256V320M166 236V324M204 216V330" stroke={PALETTE.midMetal} strokeWidth={3} />
      </ShadedShape>
      <path d="M250 196 326 184Q338 244 316 296L240 288Z" fill="#39408F" stroke={PALETTE.white} strokeWidth={5} />
      <path d="M254 200 284 250 244 285Z" fill={PALETTE.navy} />
      <path fill="none" d="M190 212A20 72 0 0 0 190 356" stroke="#5F68B5" strokeWidth={7} />
      <ShadedShape path="M50 268H112V330H50Z" color={PALETTE.cream} />
      <rect x={64} y={282} width={20} height={18} rx={3} fill={PALETTE.sky} />
      <path d="M46 268H116M60 332V380M104 332V380" stroke="#5F68B5" strokeWidth={6} />
    </g>
  );
}

function Pigeon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-2-6V0M4-6V0" stroke={PALETTE.coral} strokeWidth={2} />
      <path d="M-24-18-4-20Q2-22 2-28H15C22-4-6 2-24-18Z" fill="#8C94CF" />
      <path d="M3-23H15" stroke={PALETTE.green} strokeWidth={4} />
      <circle cx={9} cy={-30} r={7} fill="#6A72B8" />
      <path d="M15-32 22-29 15-27Z" fill={PALETTE.gold} />
      <circle cx={11} cy={-31} r={2} fill={PALETTE.white} />
      <path d="M-16-17Q0-24 5-14-4-6-16-17Z" fill={PALETTE.lightMetal} />
    </Group>
  );
}

export function OldestLight(): ReactElement {
  return (
    <SceneFrame>
      <MicrowaveSky />
      <Hills y={372} height={30} color="#5CC98A" />
      <HornAntenna />
      <Glow x={276} y={170} radius={50} color={PALETTE.cream} opacity={1} />
      <Pigeon x={276} y={190} scale={1.15} />
      <Pigeon x={78} y={265} scale={1.25} />
      <Pigeon x={226} y={426} isMirrored scale={1.1} />
      <Person
        x={44}
        y={436}
        scale={0.8}
        age="adult"
        pose="point"
        skinTone="light"
        hasGlasses
        clothingColor={PALETTE.coral}
      />
      <Person
        x={356}
        y={434}
        scale={0.85}
        age="adult"
        pose="hold"
        isMirrored
        hairStyle="bald"
        skinTone="light"
        outfit="lab-coat"
      >
        <path d="M2 60V-40" stroke="#A8623F" strokeWidth={4} />
        <path d="M-8-38H12L16-60H-12Z" fill={PALETTE.gold} />
      </Person>
      <Cloud x={140} y={406} scale={0.3} />
      <ShadedShape path="M124 404H156L152 432H128Z" color={PALETTE.blue} />
    </SceneFrame>
  );
}
