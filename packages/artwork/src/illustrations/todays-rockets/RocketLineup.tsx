import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Electron } from '../../parts/rockets/Electron';
import { Falcon9 } from '../../parts/rockets/Falcon9';
import { NewGlenn } from '../../parts/rockets/NewGlenn';
import { Soyuz } from '../../parts/rockets/Soyuz';
import { Starship } from '../../parts/rockets/Starship';
import { VegaC } from '../../parts/rockets/VegaC';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills } from '../../parts/scenery/terrain';

const UNITS_PER_METER = 2.3;
const LINEUP = [
  { Rocket: Electron, x: 46 },
  { Rocket: VegaC, x: 98 },
  { Rocket: Soyuz, x: 154 },
  { Rocket: Falcon9, x: 214 },
  { Rocket: NewGlenn, x: 276 },
  { Rocket: Starship, x: 344 },
];

export function RocketLineup(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2648C0', '#3F9BEE', '#8FDDF7']} />
      <Glow x={40} y={150} radius={170} color={PALETTE.cyan} opacity={0.5} />
      <Cloud x={84} y={214} scale={1.05} />
      <Cloud x={200} y={160} scale={0.55} opacity={0.8} />
      <path
        d="M40 268q7-8 14 0 7-8 14 0M84 250q5-6 10 0 5-6 10 0"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={2.5}
      />
      <Hills y={392} height={26} seed={4} color="#7ADBB0" />
      <rect y={396} width={400} height={44} fill="#5558B0" />
      <path d="M0 397H400" stroke={PALETTE.metal} strokeWidth={4} />
      {LINEUP.map(({ Rocket, x }) => (
        <Group key={x} x={x} y={390}>
          <rect x={-20} width={40} height={7} rx={2} fill={PALETTE.gold} />
          <Rocket scale={UNITS_PER_METER} />
        </Group>
      ))}
    </SceneFrame>
  );
}
