import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { StarFace } from '../../parts/characters/StarFace';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { Tent } from '../../parts/scenery/buildings';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

const RIDERS = [
  { anchorX: -92, x: -150, y: 76, color: PALETTE.gold },
  { anchorX: -46, x: -72, y: 112, color: PALETTE.coral },
  { anchorX: 46, x: 72, y: 112, color: PALETTE.sky },
  { anchorX: 92, x: 146, y: 76, color: PALETTE.orange },
];

function Ride(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-10 0H10L17 206H-17Z" color={PALETTE.cream}>
        {createRange(7).map((index) => (
          <path key={index} d={`M-20 ${30 + index * 28}l40-16`} stroke={PALETTE.coral} strokeWidth={11} />
        ))}
      </ShadedShape>
      <ShadedShape path="M-52 200H52L66 226H-66Z" color={PALETTE.purple} />
      <path d="M-48 213H50" stroke={PALETTE.gold} strokeWidth={6} strokeDasharray="0 16" />
      {RIDERS.map(({ anchorX, x, y, color }) => (
        <g key={x}>
          <path d={`M${anchorX} 14 ${x} ${y}`} stroke={PALETTE.cream} strokeWidth={3} strokeDasharray="3 5" />
          <Star x={x} y={y} radius={18} color={color} />
          <StarFace x={x} y={y} scale={0.48} />
        </g>
      ))}
      <ellipse rx={118} ry={46} fill={PALETTE.navy} />
      <ellipse rx={118} ry={46} fill="none" stroke={PALETTE.gold} strokeWidth={5} strokeDasharray="0 14" />
      <SpiralGalaxy radius={116} inclination={67} armCount={4} />
    </Group>
  );
}

export function SwingRide(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1F1670', '#6A35B8', '#E8679E', '#FFC27A']} />
      <Starfield seed={65} height={200} starCount={40} />
      <Hills y={396} height={22} color="#3A8F94" />
      <Tent x={350} y={400} scale={0.7} color={PALETTE.pink} isLit />
      <Ride x={216} y={180} />
      <Person
        x={52}
        y={434}
        scale={0.95}
        age="adult"
        pose="point"
        hairStyle="bob"
        hairColor={PALETTE.lightMetal}
        skinTone="light"
        hasGlasses
        clothingColor={PALETTE.blue}
      />
    </SceneFrame>
  );
}
