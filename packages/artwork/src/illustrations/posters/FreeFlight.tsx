import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { Halo } from './parts/Halo';

function JetPack(): ReactElement {
  return (
    <>
      <rect x={-40} y={-118} width={80} height={92} rx={12} fill={PALETTE.darkMetal} />
      {[-50, 32].map((x) => (
        <Group key={x} x={x}>
          <rect y={-124} width={18} height={102} rx={7} fill={PALETTE.metal} />
          <circle cx={9} cy={-113} r={3.5} fill={PALETTE.indigo} />
          <circle cx={9} cy={-33} r={3.5} fill={PALETTE.indigo} />
        </Group>
      ))}
    </>
  );
}

export function FreeFlight(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={84} tone="midnight" />
      <Halo x={205} y={215} radius={110} color={PALETTE.blue} />
      <EarthHorizon x={200} y={344} rotation={-7} />
      <Group x={176} y={314} scale={1.55} rotation={16}>
        <JetPack />
        <Astronaut pose="float" />
      </Group>
    </SceneFrame>
  );
}
