import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function Chalkboard(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-118} y={-98} width={236} height={196} rx={12} fill="#B5703F" />
      <rect x={-109} y={-89} width={218} height={178} rx={6} fill="#17595E" />
      <Earth x={10} radius={40} longitude={-80} />
      <OrbitPath
        x={10}
        y={0}
        radius={76}
        radiusY={62}
        tilt={-20}
        color={PALETTE.white}
        opacity={0.9}
        width={2}
        isDashed
      />
      <path
        d="M10 0 66-46M10 0H84M-96-46H-62V-76ZM-70-46v-8h8M-96 50V76H-56M-92 72Q-78 40-60 68"
        fill="none"
        stroke={PALETTE.cream}
        strokeWidth={1.8}
      />
      <Group x={68} y={-48} rotation={130}>
        <path d="M-11 10Q0 15 11 10L4-8V-16H-4V-8Z" fill={PALETTE.gold} />
      </Group>
      <path d="M60 86H78" stroke={PALETTE.white} strokeWidth={5} />
    </Group>
  );
}

function DeskCalculator(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-40 0-32-42H32L40 0Z" color={PALETTE.darkMetal} />
      <rect x={-42} y={-54} width={84} height={15} rx={6} fill={PALETTE.indigo} />
      <path d="M-32-46.5H34" stroke={PALETTE.cream} strokeWidth={5} strokeDasharray="1 8" />
      {[-31, -21, -11].map((y) => (
        <path key={y} d={`M-24 ${y}H26`} stroke={PALETTE.white} strokeWidth={6.5} strokeDasharray="0.1 9.5" />
      ))}
    </Group>
  );
}

export function KatherineJohnson(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#D9705A', '#FFC98F', '#FFE3B0']} />
      <Glow x={250} y={90} radius={190} color={PALETTE.cream} />
      <path d="M250 0V52" stroke={PALETTE.indigo} strokeWidth={3} />
      <circle cx={250} cy={78} r={10} fill={PALETTE.white} />
      <path d="M218 78a32 28 0 0 1 64 0Z" fill="#17595E" />
      <rect y={380} width={400} height={60} fill="#A85A4A" />
      <Chalkboard x={264} y={218} />
      <path d="M210 396V440M370 396V440" stroke="#6E3A3A" strokeWidth={12} />
      <rect x={188} y={386} width={204} height={15} rx={6} fill="#E09A56" />
      <DeskCalculator x={322} y={386} />
      <path d="M212 382H260M216 376H262M210 370H258" stroke={PALETTE.white} strokeWidth={4.5} />
      <Person
        x={80}
        y={426}
        scale={1.95}
        age="adult"
        pose="point"
        outfit="dress"
        skinTone="brown"
        hairStyle="bob"
        hairColor="#33202E"
        hasGlasses
        clothingColor={PALETTE.blue}
      />
    </SceneFrame>
  );
}
