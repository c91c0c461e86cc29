import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import { LUCAS } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const GUMBALL_RADIUS = 5.6;
const GLOBE_RADIUS = 116;
const GUMBALLS = createRange(17)
  .flatMap((row) => createRange(21).map((column) => ({ x: (column - 10 + (row % 2) / 2) * 11.4, y: 106 - row * 10 })))
  .filter(({ x, y }) => Math.hypot(x, y) < GLOBE_RADIUS - 9 && y > Math.abs(x) * 0.2 - 52);

function EarthGumball(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={GUMBALL_RADIUS} fill="#2B86F0" />
      <path d="M-4-2Q-1-6 1-3T-1 1 0 4Q-4 2-4-2ZM2 0Q6-2 5 2T2 0Z" fill="#6FEA9C" />
    </Group>
  );
}

export function GiantSun(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={42} tone="ember" />
      <ellipse cx={200} cy={452} rx={300} ry={44} fill="#43208A" />
      <Group x={170} y={226}>
        <Sun radius={GLOBE_RADIUS} coronaScale={1.7} hasProminences />
        {GUMBALLS.map((position, index) => (
          <EarthGumball key={index} {...position} rotation={index * 67} />
        ))}
        <path d="M-92-44Q-78-78-42-93" fill="none" stroke="#FFFFFFC0" strokeWidth={8} />
        <ShadedShape path="M-58 106H58L78 194Q0 208-78 194Z" color="#F0505E" depth={10}>
          <path d="M-24 196V176a24 24 0 0 1 48 0V196Z" fill="#5A1E5A" />
        </ShadedShape>
        <path d="M-60 106Q0 120 60 106" fill="none" stroke={PALETTE.lightMetal} strokeWidth={11} />
        <circle cy={134} r={12} fill={PALETTE.lightMetal} />
        <path d="M-8 138 8 130" fill="none" stroke={PALETTE.darkMetal} strokeWidth={5} />
        <EarthGumball y={188} scale={1.2} />
      </Group>
      <Person {...LUCAS} x={330} y={424} scale={1.25} pose="hold" isMirrored clothingColor={PALETTE.green}>
        <Glow x={4} y={-8} radius={18} color={PALETTE.white} />
        <EarthGumball x={4} y={-8} />
      </Person>
    </SceneFrame>
  );
}
