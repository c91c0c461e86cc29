import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { Porthole } from '../../parts/spacecraft/Porthole';
import { Tiangong as TiangongPart } from '../../parts/spacecraft/Tiangong';

function Lettuce(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[-56, 56, -28, 28, 0].map((rotation, index) => (
        <Group key={rotation} rotation={rotation}>
          <path d="M0 0C-34-30-16-62 0-62S34-30 0 0Z" fill={index < 2 || index === 4 ? '#7BE87A' : '#2FB870'} />
          <path d="M0-4V-44" stroke="#D6FFC0" strokeWidth={2.5} />
        </Group>
      ))}
    </Group>
  );
}

export function Tiangong(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={22} tone="ember" />
      <EarthHorizon x={170} y={366} rotation={5} />
      <TiangongPart x={168} y={232} rotation={-12} scale={1.6} />
      <DottedTrail path="M214 212 282 306" color={PALETTE.white} />
      <Porthole x={316} y={344} radius={60} colors={[PALETTE.pink, PALETTE.purple]}>
        <Glow y={-70} radius={100} color={PALETTE.white} />
        <path d="M-50-70H54" stroke={PALETTE.white} strokeWidth={12} strokeDasharray="14 15" />
        <Lettuce x={-50} y={56} scale={0.8} />
        <Lettuce x={50} y={56} scale={0.8} />
        <Lettuce y={58} scale={1.35} />
        <rect x={-100} y={52} width={200} height={50} fill={PALETTE.indigo} />
      </Porthole>
    </SceneFrame>
  );
}
