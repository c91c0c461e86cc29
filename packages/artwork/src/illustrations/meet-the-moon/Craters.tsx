import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { BowlCrater } from '../../parts/landers/sites/BowlCrater';
import { CrateredGround, Hills, Rock } from '../../parts/scenery/terrain';

function Impact(): ReactElement {
  const random = createRandom(6);
  return (
    <Group x={312} y={256}>
      <Glow radius={80} color={PALETTE.gold} />
      <Gradient colors={['#E7E9FF00', PALETTE.cream]}>
        <path d="M-12 0-66-62-24-34-28-84-2-40 22-88 22-36 68-58 12 0Z" />
      </Gradient>
      {createRange(18).map((index) => (
        <Rock
          key={index}
          {...getPolarPoint(36 + random() * 48, 205 + index * 7.5)}
          scale={0.08 + random() * 0.14}
          rotation={index * 50}
          color={PALETTE.metal}
        />
      ))}
      <ellipse rx={28} ry={7} fill={PALETTE.white} />
      <path
        d="M6-30L34-128M16-26L46-104M-4-32L12-96"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={2}
        opacity={0.4}
      />
      <Asteroid y={-12} x={2} radius={15} seed={3} />
    </Group>
  );
}

export function Craters(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={34} tone="midnight" />
      <Hills y={244} height={34} seed={3} peakCount={3} color={PALETTE.darkMetal} />
      <CrateredGround y={232} depth={208} seed={5} craterCount={5} />
      <Impact />
      <BowlCrater x={180} y={330} scale={1.4} />
      <Tycho x={112} y={212} scale={0.56} pose="cheer" />
      <BowlCrater x={44} y={418} scale={0.36} />
      <Rock x={366} y={430} scale={1.1} />
    </SceneFrame>
  );
}
