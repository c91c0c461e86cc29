import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { MarsRover } from '../../parts/landers/MarsRover';
import { Cloud } from '../../parts/scenery/Cloud';
import { ThrusterPlume } from '../../parts/spacecraft/effects';
import { FoilBox, Truss } from '../../parts/spacecraft/hardware';
import { MarsPanorama } from './parts/MarsPanorama';

function DescentStage(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[false, true].map((isMirrored) => (
        <Group key={String(isMirrored)} isMirrored={isMirrored}>
          <ThrusterPlume x={74} y={18} rotation={-24} scale={1.7} />
          <ThrusterPlume x={54} y={22} rotation={-18} scale={1.2} />
          <path d="M0-18H44L72 8H0Z" fill={PALETTE.indigo} />
          <Truss y={-6} rotation={8} length={70} width={16} />
          <FoilBox x={63} y={10} width={32} height={18} rotation={-16} colors={[PALETTE.coral, '#C93F50']} />
          <Sphere x={28} y={-18} radius={15} color={PALETTE.gold} />
        </Group>
      ))}
      <FoilBox y={-4} width={32} height={36} colors={[PALETTE.white, PALETTE.metal]} />
    </Group>
  );
}

export function SkyCrane(): ReactElement {
  return (
    <SceneFrame>
      <MarsPanorama horizonY={380} seed={6} />
      <ellipse cx={200} cy={418} rx={90} ry={9} fill={PALETTE.shadow} opacity={0.25} />
      <Cloud x={50} y={442} scale={1.2} color="#F8BE90" />
      <Cloud x={352} y={442} scale={1.2} isMirrored color="#F8BE90" />
      <path d="M200 170 156 304M200 170V304M200 170 244 304" stroke={PALETTE.white} strokeWidth={1.8} />
      <DescentStage x={200} y={160} scale={1.2} />
      <MarsRover x={200} y={370} scale={1.15} />
    </SceneFrame>
  );
}
