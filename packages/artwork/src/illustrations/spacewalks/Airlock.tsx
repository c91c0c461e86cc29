import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';

function Hatch(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-8} y={-66} width={16} height={132} rx={8} fill={PALETTE.gold} />
      <rect x={2} y={-62} width={5} height={124} rx={2.5} fill={PALETTE.orange} />
      <circle r={13} fill={PALETTE.coral} />
      <path d="M-8 0H8M0-8V8" stroke={PALETTE.white} strokeWidth={3} />
    </Group>
  );
}

function CabinAir(): ReactElement {
  const random = createRandom(5);
  return (
    <g fill={PALETTE.white}>
      {createRange(50).map((index) => (
        <circle key={index} cx={random() * 116} cy={176 + random() * 168} r={2.2} />
      ))}
    </g>
  );
}

export function Airlock(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={17} tone="teal" />
      <EarthHorizon x={240} y={392} />
      <Gradient colors={[PALETTE.white, PALETTE.midMetal]}>
        <rect x={100} y={172} width={196} height={176} rx={26} />
        <rect x={-40} y={150} width={184} height={220} rx={32} />
      </Gradient>
      <Gradient colors={['#A5E8FF', PALETTE.sky]}>
        <rect x={-30} y={166} width={158} height={188} rx={20} />
      </Gradient>
      <CabinAir />
      <rect x={144} y={186} width={138} height={148} rx={16} fill={PALETTE.indigo} />
      <rect x={270} y={200} width={27} height={120} fill={PALETTE.indigo} />
      <Glow x={212} y={190} radius={50} color={PALETTE.gold} opacity={0.5} />
      <path d="M196 188H228" stroke={PALETTE.cream} strokeWidth={5} />
      <Hatch x={136} y={260} />
      <Hatch x={338} y={170} rotation={58} scale={0.82} />
      <Person
        x={46}
        y={340}
        rotation={8}
        scale={1.05}
        age="adult"
        pose="wave"
        hairStyle="curly"
        skinTone="brown"
        clothingColor={PALETTE.coral}
      />
      <Astronaut x={196} y={324} rotation={16} scale={0.95} pose="float" />
      <Arrow from={{ x: 284, y: 272 }} to={{ x: 366, y: 272 }} color={PALETTE.green} width={6} />
    </SceneFrame>
  );
}
