import type { ReactElement } from 'react';
import { Io } from '../../parts/bodies/Io';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

export function GravitySqueeze(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={533} tone="ember" />
      <OrbitPath x={200} y={270} radius={148} radiusY={124} width={2.5} isDashed />
      <Jupiter x={172} y={270} radius={56} />
      <Glow x={56} y={270} radius={84} color="#FF5A3D" opacity={1} />
      <g transform="translate(56 270) scale(1.25 0.82)">
        <Io radius={38} />
      </g>
      <Io x={348} y={270} radius={38} />
      <Arrow from={{ x: 56, y: 194 }} to={{ x: 56, y: 226 }} color={PALETTE.gold} width={6} />
      <Arrow from={{ x: 56, y: 346 }} to={{ x: 56, y: 314 }} color={PALETTE.gold} width={6} />
      <Arrow from={{ x: 226, y: 148 }} to={{ x: 176, y: 148 }} bend={-2} width={3} />
      <Arrow from={{ x: 176, y: 392 }} to={{ x: 226, y: 392 }} bend={-2} width={3} />
      <path d="M24 232q-7-8 0-16t0-16M88 232q-7-8 0-16t0-16" fill="none" stroke={PALETTE.coral} strokeWidth={3} />
    </SceneFrame>
  );
}
