import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Satellite } from '../../parts/spacecraft/Satellite';
import { PlasmaCloud } from './parts/PlasmaCloud';

const SCREEN_PATH = 'M38 118H362q16 0 16 16V292q0 16-16 16H38q-16 0-16-16V134q0-16 16-16Z';

function ChartMonitor({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-14V0M-14 0H14" fill="none" stroke={PALETTE.darkMetal} strokeWidth={5} />
      <rect x={-36} y={-58} width={72} height={46} rx={7} fill={PALETTE.night} stroke={PALETTE.metal} strokeWidth={3} />
      <path d="M-28-26h10l4-5 5 7 6-6 5 4 6-24 6 26 5-14 8 6" fill="none" stroke={color} strokeWidth={2.4} />
    </Group>
  );
}

export function SpaceForecast(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1A2468', '#2A56A8', '#2F7FC0']} />
      <Glow x={200} y={220} radius={270} color={PALETTE.cyan} opacity={0.4} />
      <path d="M90 0V118M310 0V118" fill="none" stroke={PALETTE.indigo} strokeWidth={6} />
      <Clip shape={<path d={SCREEN_PATH} />}>
        <Space seed={57} tone="midnight" />
        <PlasmaCloud x={84} y={204} scale={0.56} />
        <Sun x={44} y={204} radius={56} hasSpots />
        <Satellite x={258} y={190} scale={0.5} rotation={-76} />
        <Earth x={338} y={190} radius={22} lightAngle={180} />
      </Clip>
      <path d={SCREEN_PATH} fill="none" stroke={PALETTE.metal} strokeWidth={6} />
      <rect y={408} width={400} height={32} fill={PALETTE.indigo} />
      <ChartMonitor x={58} y={380} color={PALETTE.green} />
      <ChartMonitor x={142} y={380} color={PALETTE.pink} />
      <Glow x={216} y={364} radius={54} color={PALETTE.orange} opacity={1} />
      <path d="M202 382V364a14 14 0 0 1 28 0V382Z" fill={PALETTE.coral} />
      <path
        d="M216 340v-8M196 348l-6-6M236 348l6-6M209 366q0-7 6-8"
        fill="none"
        stroke={PALETTE.cream}
        strokeWidth={3}
      />
      <ShadedShape path="M0 390H244V440H0Z" color="#5560B4" depth={10} />
      <path d="M0 387H250" fill="none" stroke={PALETTE.lightMetal} strokeWidth={10} />
      <Person
        x={334}
        y={432}
        age="adult"
        pose="point"
        isMirrored
        scale={1.32}
        skinTone="brown"
        hairStyle="ponytail"
        hairColor="#55302E"
        clothingColor={PALETTE.orange}
        hasGlasses
      />
    </SceneFrame>
  );
}
