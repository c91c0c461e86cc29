import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { CloudBank } from '../../parts/rockets/CloudBank';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { Falcon9 } from '../../parts/rockets/Falcon9';
import { Palm } from '../../parts/scenery/plants';
import { Sea } from '../../parts/scenery/terrain';

function EngineBell(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={16} fill={PALETTE.metal} />
      <circle r={13} fill={PALETTE.orange} />
      <circle r={9} fill={PALETTE.gold} />
      <circle r={4.5} fill={PALETTE.white} />
    </Group>
  );
}

function EngineCloseUp(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow radius={125} color={PALETTE.orange} opacity={0.6} />
      <circle r={74} fill={PALETTE.indigo} stroke={PALETTE.white} strokeWidth={6} />
      <EngineBell />
      {createRange(8).map((index) => (
        <EngineBell key={index} {...getPolarPoint(47, index * 45)} />
      ))}
    </Group>
  );
}

export function FalconEngines(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#17124F', '#4A28A8', '#C25AB8']} />
      <Starfield seed={79} height={320} starCount={70} />
      <CloudBank y={356} seed={3} colors={['#D984C8', '#7A45B8']} />
      <Sea y={388} depth={52} color="#3D2A9E" />
      <Glow x={96} y={400} radius={80} color={PALETTE.orange} />
      <path d="M108 318 246 186 276 322Z" fill={PALETTE.white} fillOpacity={0.14} />
      <Group x={106} y={320} rotation={6} scale={3.1}>
        <ExhaustFlame width={4.6} length={22} />
        <Falcon9 />
      </Group>
      <EngineCloseUp x={286} y={248} />
      <path d="M120 440Q260 404 400 410V440Z" fill="#241668" />
      <Palm x={378} y={436} scale={0.7} color="#2F1F80" trunkColor="#241668" />
    </SceneFrame>
  );
}
