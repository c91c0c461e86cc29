import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Head, SKIN_COLORS } from '../../parts/characters/Head';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { StationModule, Truss } from '../../parts/spacecraft/hardware';

function Diver(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M-20 0-48-8-70-22M-20 4-46 14-72 10M18 4 34 24 56 24"
        fill="none"
        stroke={PALETTE.navy}
        strokeWidth={12}
      />
      <path d="M-68-20-100-26-88-46ZM-70 10-100 24-102 0Z" fill={PALETTE.gold} />
      <path d="M-18 0H18" stroke={PALETTE.navy} strokeWidth={26} />
      <path d="M-18-19H14" stroke={PALETTE.gold} strokeWidth={16} />
      <path d="M0-26V12" stroke={PALETTE.coral} strokeWidth={4} />
      <circle cx={61} cy={24} r={6} fill={SKIN_COLORS.tan} />
      <Group x={44} y={-8} scale={0.85}>
        <Head />
        <rect x={-17} y={-6} width={37} height={15} rx={7} fill="#7CF3FF55" stroke={PALETTE.coral} strokeWidth={3} />
        <path d="M2 14Q-22 34-34-10" fill="none" stroke={PALETTE.darkMetal} strokeWidth={3.5} />
        <circle cx={2} cy={14} r={5.5} fill={PALETTE.indigo} />
      </Group>
    </Group>
  );
}

function Bubbles({ seed, ...transform }: TransformProps & { seed: number }): ReactElement {
  const random = createRandom(seed);
  return (
    <Group {...transform}>
      {createRange(7).map((index) => (
        <circle
          key={index}
          cx={random() * 26 - 13}
          cy={-index * 13}
          r={2 + random() * 4}
          fill="#FFFFFF44"
          stroke={PALETTE.white}
          strokeWidth={1.2}
        />
      ))}
    </Group>
  );
}

export function Pool(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4FDCF0', '#1C93E0', '#1A4FB8']} />
      {createRange(11).map((index) => (
        <path
          key={index}
          d={`M${index * 40} 0V440M0 ${index * 40}H400`}
          stroke={PALETTE.white}
          strokeOpacity={0.1}
          strokeWidth={1.5}
        />
      ))}
      <Gradient colors={['#FFFFFF55', '#FFFFFF00']}>
        <path d="M20 40H70L170 400H70ZM150 40H180L300 400H230ZM270 40H320L440 400H350Z" />
      </Gradient>
      <path d={`M0 0V48${'q25 16 50 0'.repeat(8)}V0Z`} fill="#1C6FD0" />
      <Truss y={428} length={400} width={22} />
      <StationModule x={330} y={392} width={170} height={62} />
      <StationModule x={140} y={390} width={230} height={84} />
      <path d="M96 348v-10h44v10M290 361v-10h44v10" fill="none" stroke={PALETTE.gold} strokeWidth={4.5} />
      <Astronaut x={92} y={326} rotation={18} scale={1.5} pose="float" visor="clear" skinTone="light" hairStyle="bob" />
      <Diver x={300} y={226} isMirrored rotation={-14} scale={0.95} />
      <Bubbles seed={1} x={262} y={196} />
      <Bubbles seed={4} x={28} y={330} />
      <Bubbles seed={7} x={372} y={346} />
    </SceneFrame>
  );
}
