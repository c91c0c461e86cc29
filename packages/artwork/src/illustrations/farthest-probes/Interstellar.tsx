import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { Voyager } from '../../parts/spacecraft/Voyager';

export function Interstellar(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={12} tone="magenta" />
      <Group x={110} y={286}>
        {[176, 164].map((radius) => (
          <circle key={radius} r={radius} fill={PALETTE.cyan} opacity={0.1} />
        ))}
        <Gradient colors={['#16207A', '#1C3FA8', '#2459C9', '#58D0FF']} direction="radial">
          <circle r={154} />
        </Gradient>
        {[32, 46, 62].map((radius) => (
          <OrbitPath key={radius} x={0} y={0} radius={radius} radiusY={radius * 0.55} color={PALETTE.white} />
        ))}
        {createRange(10).map((index) => (
          <Arrow
            key={index}
            from={getPolarPoint(78, index * 36)}
            to={getPolarPoint(124, index * 36)}
            color={PALETTE.gold}
            width={2.6}
          />
        ))}
        <Sun radius={14} coronaScale={3} />
        <Jupiter x={-28} y={10} radius={6} />
        <Saturn x={36} y={-16} radius={4.5} />
        <Neptune x={36} y={28} radius={5} />
      </Group>
      <DottedTrail path="M170 266 290 226" color={PALETTE.white} />
      <Voyager x={326} y={214} rotation={-108} scale={0.72} />
    </SceneFrame>
  );
}
