import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { Uranus } from '../../parts/bodies/Uranus';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';

export function SidewaysPlanet(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={522} tone="violet" />
      <Sun x={26} y={236} radius={22} />
      <path d="M92 240 394 272" fill="none" stroke={PALETTE.white} strokeWidth={3} strokeDasharray="6 8" />
      <Uranus x={246} y={256} radius={92} tilt={-84} lightAngle={185} />
      <Arrow from={{ x: 136, y: 204 }} to={{ x: 128, y: 286 }} bend={-16} color={PALETTE.gold} width={5} />
      <path d="M56 334 92 418" fill="none" stroke={PALETTE.white} strokeWidth={2.5} strokeDasharray="4 6" />
      <Earth x={74} y={376} radius={24} tilt={-23} lightAngle={250} />
      <Arrow from={{ x: 42, y: 346 }} to={{ x: 80, y: 332 }} bend={-8} color={PALETTE.gold} width={3} />
    </SceneFrame>
  );
}
