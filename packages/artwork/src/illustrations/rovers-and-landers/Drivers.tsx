import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Mars } from '../../parts/bodies/Mars';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { MarsRover } from '../../parts/landers/MarsRover';
import { Rock } from '../../parts/scenery/terrain';
import { DottedTrail, RadioWaves } from '../../parts/spacecraft/effects';

function RouteScreen(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-170} y={-100} width={340} height={200} rx={16} fill={PALETTE.night} />
      <Gradient colors={['#F5A070', '#D4623F']}>
        <rect x={-161} y={-91} width={322} height={182} rx={9} />
      </Gradient>
      <path d="M-150-60q40-18 80 0M40 70q50-18 100 0M-30-74q30-10 60 0" fill="none" stroke="#FFC090" strokeWidth={4} />
      <Rock x={-28} y={-6} color="#9A4040" />
      <Rock x={64} y={24} scale={1.1} color="#9A4040" />
      <Rock x={-4} y={74} scale={0.6} color="#9A4040" />
      <DottedTrail path="M-66 10C0 50 16 10 26-20S90-30 122-34" color={PALETTE.white} />
      <MarsRover x={-112} y={12} scale={0.55} />
      <path d="M126-32V-72" stroke={PALETTE.white} strokeWidth={3} />
      <path d="M127-73 152-63 127-53Z" fill={PALETTE.green} />
    </Group>
  );
}

export function Drivers(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.navy, '#3A34A8']} />
      <Glow x={200} y={230} radius={260} color={PALETTE.orange} opacity={0.45} />
      <path d="M110 0V120M290 0V120" stroke={PALETTE.night} strokeWidth={6} />
      <RouteScreen x={200} y={218} />
      <rect y={372} width={400} height={68} fill={PALETTE.indigo} />
      <rect y={364} width={400} height={12} fill={PALETTE.darkMetal} />
      <rect x={158} y={330} width={84} height={50} rx={7} fill={PALETTE.night} />
      <Earth x={176} y={355} radius={10} />
      <RadioWaves x={186} y={355} count={3} spacing={8} />
      <Mars x={226} y={355} radius={8} />
      <Person
        x={76}
        y={486}
        scale={1.55}
        age="adult"
        pose="point"
        isFromBehind
        hairStyle="bun"
        skinTone="brown"
        clothingColor={PALETTE.green}
      />
      <Person
        x={326}
        y={490}
        scale={1.55}
        age="adult"
        isFromBehind
        hairStyle="curly"
        skinTone="dark"
        clothingColor={PALETTE.sky}
      />
    </SceneFrame>
  );
}
