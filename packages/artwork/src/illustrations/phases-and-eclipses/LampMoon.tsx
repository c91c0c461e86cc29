import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Arrow } from '../../parts/diagram/Arrow';
import { LightRays } from '../../parts/diagram/LightRays';

function BedroomWindow(): ReactElement {
  return (
    <Group x={22} y={122}>
      <rect x={-6} y={-6} width={96} height={112} rx={10} fill="#6A5AC2" />
      <rect width={84} height={100} rx={6} fill={PALETTE.night} />
      <Starfield seed={4} width={84} height={100} starCount={18} />
      <path d="M42 0V100M0 50H84" fill="none" stroke="#6A5AC2" strokeWidth={4} />
    </Group>
  );
}

function TableLamp(): ReactElement {
  return (
    <Group x={338} y={312}>
      <Glow y={-76} radius={210} color={PALETTE.gold} opacity={0.7} />
      <path d="M-30 8-36 92M30 8 36 92" fill="none" stroke="#A8604F" strokeWidth={8} />
      <rect x={-44} width={88} height={34} rx={6} fill="#D98559" />
      <circle cy={17} r={4} fill={PALETTE.cream} />
      <path d="M-20 0Q-18-14-4-16V-52H4V-16Q18-14 20 0Z" fill={PALETTE.coral} />
      <circle cy={-76} r={36} fill={PALETTE.gold} opacity={0.5} />
      <circle cy={-76} r={28} fill={PALETTE.cream} />
    </Group>
  );
}

export function LampMoon(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#221A66', '#43298C']} />
      <BedroomWindow />
      <rect y={366} width={400} height={74} fill="#2A1C66" />
      <rect y={360} width={400} height={8} fill="#5B45AD" />
      <ellipse cx={160} cy={408} rx={124} ry={22} fill="#2F7FA8" />
      <ellipse cx={160} cy={408} rx={100} ry={15} fill="none" stroke={PALETTE.cyan} strokeWidth={2} opacity={0.5} />
      <TableLamp />
      <LightRays x={300} y={236} length={28} angle={180} count={3} spacing={18} />
      <Person
        x={146}
        y={408}
        scale={2}
        pose="hold"
        hairStyle="bun"
        skinTone="dark"
        expression="wonder"
        clothingColor={PALETTE.green}
      >
        <path d="M1 4L14-26" fill="none" stroke={PALETTE.gold} strokeWidth={2.5} />
        <Sphere x={17} y={-36} radius={12} color={PALETTE.white} lightAngle={0} shading="half" />
      </Person>
      <Arrow from={{ x: 84, y: 398 }} to={{ x: 236, y: 398 }} bend={-24} color={PALETTE.gold} />
    </SceneFrame>
  );
}
