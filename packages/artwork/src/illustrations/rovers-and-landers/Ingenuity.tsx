import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { MarsHelicopter } from '../../parts/landers/MarsHelicopter';
import { MarsRover } from '../../parts/landers/MarsRover';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { MarsPanorama } from './parts/MarsPanorama';

export function Ingenuity(): ReactElement {
  return (
    <SceneFrame>
      <MarsPanorama horizonY={326} seed={15} skyColors={['#B5563F', '#E8925A', '#FFE2A8']} />
      <path
        d="M130 372q30-10 60 0t60 0M170 388q30-10 60 0t60 0 60 0M250 356q30-10 60 0t60 0"
        fill="none"
        stroke="#F5A56E"
        strokeWidth={3.5}
      />
      <ellipse cx={230} cy={408} rx={56} ry={6} fill={PALETTE.shadow} opacity={0.25} />
      <MarsRover x={62} y={384} scale={0.46} />
      <DottedTrail path="M112 376Q112 320 150 296" color={PALETTE.white} />
      <Group x={214} y={300} rotation={8}>
        <ellipse cy={-128} rx={152} ry={24} fill={PALETTE.white} opacity={0.22} />
        <MarsHelicopter scale={2.3} />
      </Group>
    </SceneFrame>
  );
}
