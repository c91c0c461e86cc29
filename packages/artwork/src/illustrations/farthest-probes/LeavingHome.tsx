import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { Voyager } from '../../parts/spacecraft/Voyager';

export function LeavingHome(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={77} tone="blue" />
      {[26, 48, 76, 110].map((radius) => (
        <OrbitPath key={radius} x={72} y={160} radius={radius} radiusY={radius * 0.4} tilt={-14} color={PALETTE.cyan} />
      ))}
      <Sun x={72} y={160} radius={10} coronaScale={5} />
      <Earth x={96} y={160} radius={4} />
      <Jupiter x={36} y={180} radius={7} />
      <Saturn x={138} y={134} radius={6} />
      <DottedTrail path="M98 166Q116 206 160 228" />
      <Glow x={240} y={280} radius={170} color={PALETTE.violet} opacity={0.4} />
      <Voyager x={246} y={288} rotation={-42} scale={1.6} />
    </SceneFrame>
  );
}
