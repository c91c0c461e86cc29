import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { Cloud } from '../../parts/scenery/Cloud';
import { Telescope } from '../../parts/scenery/instruments';
import { Pine } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';
import { Hubble } from '../../parts/spacecraft/Hubble';

const AIR_LAYER_TOPS = [236, 274, 312];

export function Twinkle(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={23} tone="midnight" />
      {AIR_LAYER_TOPS.map((y) => (
        <path
          key={y}
          d={`M${200 - y} ${y}q40-18 80 0${'t80 0'.repeat(6)}V440H-120Z`}
          fill={PALETTE.sky}
          opacity={0.22}
        />
      ))}
      <path
        d="M310 140 152 168M310 140 250 228q-22 2-16 20t-16 20-16 20-16 20L172 326"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={3.5}
      />
      <Star x={314} y={138} radius={15} color={PALETTE.gold} hasSpikes />
      <Hubble x={96} y={178} rotation={-10} scale={0.72} />
      <Cloud x={330} y={330} scale={0.9} />
      <Hills y={416} seed={11} height={28} color="#17595E" />
      <Pine x={350} y={424} scale={0.7} />
      <Telescope x={134} y={424} scale={1.1} elevation={42} />
      <Person
        x={70}
        y={428}
        scale={1.1}
        hairStyle="bob"
        expression="wonder"
        outfit="winter-coat"
        clothingColor={PALETTE.pink}
      />
    </SceneFrame>
  );
}
