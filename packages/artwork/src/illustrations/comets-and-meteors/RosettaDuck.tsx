import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { AntennaDish, FoilBox, SolarWing } from '../../parts/spacecraft/hardware';

const NUCLEUS_OUTLINE =
  'M-98 6Q-84-8-60-4T-14-10Q-2-16-6-34T14-68Q40-82 62-68L88-50Q94-34 72-24T56 4Q76 30 58 56T-10 78Q-60 78-80 52T-98 6Z';

function Rosetta(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <SolarWing x={16} length={84} width={18} panelCount={5} />
      <SolarWing x={-16} length={84} width={18} panelCount={5} isMirrored />
      <FoilBox width={30} height={34} colors={[PALETTE.midMetal, '#565C9E']} />
      <AntennaDish y={-12} scale={0.38} />
    </Group>
  );
}

function Philae(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 8-24 24h-6M0 8 24 24h6M0 8V28" fill="none" stroke={PALETTE.white} strokeWidth={3} />
      <FoilBox width={28} height={24} colors={[PALETTE.sky, PALETTE.blue]} />
      <path d="M-13-12H13M6-12v-8" fill="none" stroke={PALETTE.gold} strokeWidth={3} />
    </Group>
  );
}

export function RosettaDuck(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={614} tone="blue" />
      <Glow x={190} y={320} radius={190} color={PALETTE.cyan} opacity={0.4} />
      <Asteroid x={184} y={324} radius={134} seed={9} color="#A19BB8" outlinePath={NUCLEUS_OUTLINE} />
      <path
        d="M116 190Q196 180 226 224C236 130 290 110 308 152M316 196Q314 226 296 246"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={3}
        strokeDasharray="1 8"
      />
      <Sparkle x={226} y={224} radius={11} color={PALETTE.gold} />
      <Rosetta x={102} y={172} rotation={-16} scale={0.95} />
      <Philae x={316} y={168} rotation={22} />
    </SceneFrame>
  );
}
