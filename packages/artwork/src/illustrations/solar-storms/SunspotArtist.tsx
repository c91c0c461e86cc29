import type { ReactElement } from 'react';
import { scatterPoints } from '../../parts/bodies/shapes';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { DAY_SKY_COLORS } from '../../parts/scenery/daylight';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const SPOT_COUNTS = [1, 5, 14, 5, 1];

function SunDrawing({ spotCount, ...transform }: TransformProps & { spotCount: number }): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-30} y={-34} width={60} height={68} rx={4} fill={PALETTE.cream} />
      <circle cy={2} r={24} fill={PALETTE.gold} />
      <rect x={-3} y={-41} width={6} height={14} rx={2} fill={PALETTE.coral} />
      {scatterPoints(spotCount, spotCount, 19).map(({ x, y, weight }) => (
        <circle key={x} cx={x} cy={2 + y * 0.7} r={1.5 + weight * 1.4} fill="#7E2A33" />
      ))}
    </Group>
  );
}

function ProjectionTelescope(): ReactElement {
  return (
    <g>
      <ShadedShape path="M78 270H100L108 410H128V422H50V410H70Z" color="#5560B4" depth={6} />
      <Group x={90} y={262} rotation={27}>
        <path d="M30 14V40H150" fill="none" stroke={PALETTE.metal} strokeWidth={3} />
        <path d="M66 0 150-27V27Z" fill="#FFF3B0" opacity={0.55} />
        <rect x={44} y={-7} width={24} height={14} rx={3} fill={PALETTE.gold} />
        <ShadedShape path="M-86-18 48-14V14L-86 18Z" color={PALETTE.white} depth={8} />
        <rect x={-98} y={-22} width={26} height={44} rx={5} fill={PALETTE.gold} />
        <circle cy={8} r={11} fill={PALETTE.indigo} />
        <path d="M132-46 172-36V46L132 38Z" fill={PALETTE.white} />
        <ellipse cx={152} rx={14} ry={27} fill={PALETTE.gold} />
        <path d="M149-8h.1M156 7h.1" fill="none" stroke="#7E2A33" strokeWidth={4.5} />
      </Group>
    </g>
  );
}

export function SunspotArtist(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1B3A70', '#1F7A8C', '#35A6A0']} />
      <path d="M130 0Q96 200 110 400M250 0V400M340 0Q392 200 384 400" fill="none" stroke="#FFFFFF14" strokeWidth={8} />
      <Gradient colors={DAY_SKY_COLORS}>
        <path d="M0 0H70Q30 160 36 330H0Z" />
      </Gradient>
      <Glow x={0} y={214} radius={110} color="#FFF0A8" />
      <Gradient colors={['#B8744A', '#7A4250']}>
        <rect y={388} width={400} height={52} />
      </Gradient>
      <path d="M46 116H400" fill="none" stroke={PALETTE.cream} strokeWidth={1.5} />
      {SPOT_COUNTS.map((spotCount, index) => (
        <SunDrawing key={index} x={86 + index * 69} y={152} rotation={index % 2 === 0 ? -3 : 3} spotCount={spotCount} />
      ))}
      <ProjectionTelescope />
      <Person
        x={316}
        y={424}
        age="adult"
        pose="hold"
        scale={1.45}
        isMirrored
        skinTone="light"
        hairStyle="bob"
        hairColor="#33254C"
        outfit="lab-coat"
        clothingColor={PALETTE.coral}
      >
        <path d="M0-6 16 8" fill="none" stroke={PALETTE.gold} strokeWidth={3.5} />
        <path d="M16 8 19 11" fill="none" stroke={PALETTE.indigo} strokeWidth={2} />
      </Person>
    </SceneFrame>
  );
}
