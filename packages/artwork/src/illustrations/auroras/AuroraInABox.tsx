import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { darkenColor } from '../../parts/scenery/colors';

function Terrella(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-104} y={-92} width={208} height={180} rx={10} fill="#141048" />
      <Glow radius={104} color={PALETTE.violet} />
      <Gradient colors={['#7CF3FFC0', '#7CF3FF10']} direction="horizontal">
        <path d="M-100-5Q-56-12-20-60V60Q-56 12-100 5Z" />
      </Gradient>
      <path
        d="M-96-2C-56-8-56-84-6-44M-96 2C-56 8-56 84-6 44"
        fill="none"
        stroke={PALETTE.cyan}
        strokeWidth={3}
        strokeDasharray="0.1 8"
      />
      <path d="M10-92V-40" fill="none" stroke={PALETTE.darkMetal} strokeWidth={3} />
      <Sphere x={10} radius={46} color="#E0A040" lightAngle={180} />
      {[-36, 36].map((y) => (
        <g key={y}>
          <Glow x={10} y={y} radius={36} color={PALETTE.pink} opacity={0.7} />
          <OrbitPath x={10} y={y} radius={29} radiusY={8} color="#FFE6FA" width={4.5} opacity={1} />
        </g>
      ))}
      <path d="M50-92H84L104-70V-30Z" fill={PALETTE.white} opacity={0.12} />
      <rect x={-104} y={-92} width={208} height={180} rx={10} fill="none" stroke="#E8B04F" strokeWidth={9} />
      <rect x={-120} y={-12} width={28} height={24} rx={5} fill={PALETTE.metal} />
      <path d="M-102-90h.1M102-90h.1M-102 86h.1M102 86h.1" fill="none" stroke={PALETTE.cream} strokeWidth={13} />
    </Group>
  );
}

function BookShelf(): ReactElement {
  return (
    <g>
      {[PALETTE.coral, PALETTE.gold, PALETTE.sky, PALETTE.green, PALETTE.pink].map((color, index) => (
        <rect
          key={color}
          x={290 + index * 16}
          y={120 + (index % 3) * 6}
          width={13}
          height={42 - (index % 3) * 6}
          rx={2}
          fill={darkenColor(color, 0.3)}
        />
      ))}
      <path d="M278 164H400" fill="none" stroke="#B8744A" strokeWidth={7} />
    </g>
  );
}

export function AuroraInABox(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2A1660', '#5A2A80', '#7A3A80']} />
      {createRange(10).map((index) => (
        <rect key={index} x={index * 42} width={18} height={400} fill={PALETTE.white} fillOpacity={0.035} />
      ))}
      <rect y={400} width={400} height={40} fill="#2F1A5E" />
      <Glow x={140} y={250} radius={220} color={PALETTE.pink} opacity={0.4} />
      <BookShelf />
      <path d="M44 350V424M236 350V424" fill="none" stroke="#8A5240" strokeWidth={14} />
      <path d="M20 348H258" fill="none" stroke="#B8744A" strokeWidth={16} />
      <path d="M22 248C-6 270 20 320 8 380S80 420 110 408" fill="none" stroke={PALETTE.coral} strokeWidth={3} />
      <rect x={104} y={384} width={70} height={40} rx={6} fill="#5560B4" />
      <circle cx={126} cy={404} r={12} fill={PALETTE.cream} />
      <path d="M126 404l6-7M150 398h14M150 410h14" fill="none" stroke={PALETTE.coral} strokeWidth={3} />
      <Terrella x={140} y={248} />
      <Person
        x={336}
        y={426}
        age="adult"
        pose="point"
        scale={1.48}
        isMirrored
        skinTone="light"
        hairStyle="bald"
        hairColor="#A89AA0"
        hasGlasses
        outfit="lab-coat"
        clothingColor={PALETTE.coral}
      />
    </SceneFrame>
  );
}
