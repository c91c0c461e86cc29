import type { ReactElement } from 'react';
import { Neptune } from '../../parts/bodies/Neptune';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { CrateredGround, Hills } from '../../parts/scenery/terrain';
import { Halo } from './parts/Halo';

function Geyser(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#4A2A78', '#6B3F9400']} direction="horizontal">
        <path d="M-4 0Q-2-60-10-104A14 14 0 0 1-16-128A20 20 0 0 1 10-156A22 22 0 0 1 48-162A20 20 0 0 1 82-160A26 26 0 0 1 124-158Q170-164 180-144Q160-126 120-132A24 24 0 0 1 82-128A22 22 0 0 1 46-124A20 20 0 0 1 18-114Q4-90 4 0Z" />
        <path d="M-8 0Q50-10 130-4V12Q50 12-8 0Z" />
      </Gradient>
      <path
        d="M0-16Q1-70-2-104M-6-134Q-2-148 12-145M24-156Q34-162 44-153"
        fill="none"
        stroke={PALETTE.violet}
        strokeWidth={2}
        strokeOpacity={0.6}
      />
      <ellipse rx={17} ry={5} fill="#4A2A78" />
    </Group>
  );
}

export function TritonGeysers(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0A1445', '#25309A', '#8F8FEA', '#FFD3EA', '#FFD3EA']} />
      <Starfield seed={46} height={200} starCount={50} />
      <Halo x={265} y={150} radius={120} color={PALETTE.cyan} />
      <Neptune x={265} y={150} radius={100} tilt={-20} />
      <Hills y={332} seed={3} height={18} peakCount={5} color="#D99AD0" />
      <CrateredGround y={336} seed={5} craterCount={12} color="#F7C6DE" />
      <Geyser x={268} y={352} scale={0.55} />
      <Geyser x={84} y={398} scale={1.15} />
      <Tycho x={330} y={394} scale={0.4} pose="cheer" />
    </SceneFrame>
  );
}
