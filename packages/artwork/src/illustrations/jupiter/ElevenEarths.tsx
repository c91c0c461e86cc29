import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

const JUPITER_RADIUS = 165;
const EARTH_COUNT = 11;
const EARTH_RADIUS = JUPITER_RADIUS / EARTH_COUNT;

export function ElevenEarths(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={501} />
      <Jupiter x={200} y={268} radius={JUPITER_RADIUS} />
      <path d="M52 268H348" fill="none" stroke={PALETTE.deepShadow} strokeWidth={40} strokeOpacity={0.6} />
      <path d="M-4 230Q8 268 36 268H364Q392 268 386 240T404 200" fill="none" stroke={PALETTE.gold} strokeWidth={2.5} />
      {createRange(EARTH_COUNT).map((index) => (
        <Earth
          key={index}
          x={200 - JUPITER_RADIUS + EARTH_RADIUS * (2 * index + 1)}
          y={268}
          radius={EARTH_RADIUS}
          longitude={index * 22 - 100}
          hasClouds={false}
        />
      ))}
      <Tycho x={350} y={138} scale={0.34} rotation={12} pose="cheer" />
    </SceneFrame>
  );
}
