import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { FalconBooster } from '../../parts/rockets/FalconBooster';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Palm } from '../../parts/scenery/plants';
import { Hills, Sea } from '../../parts/scenery/terrain';
import { Halo } from './parts/Halo';

function LandingBooster({ altitude, ...transform }: TransformProps & { altitude: number }): ReactElement {
  return (
    <Group {...transform}>
      <ellipse rx={84} ry={17} fill={PALETTE.lightMetal} />
      <ellipse rx={62} ry={11} fill={PALETTE.darkMetal} />
      <Group y={-altitude} scale={5.2}>
        <ExhaustFlame width={2.8} length={14} />
        <FalconBooster phase="landing" hasNoseCone />
      </Group>
      <SmokeCloud scale={0.6} color={PALETTE.cream} shadowColor="#F0B4C8" />
    </Group>
  );
}

export function TwinBoosters(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1F55D6', PALETTE.sky, '#C8F2FF', PALETTE.cream]} />
      <Halo x={200} y={330} radius={120} color={PALETTE.white} />
      <Cloud x={44} y={190} scale={0.8} />
      <Cloud x={362} y={130} scale={0.7} />
      <Sea y={322} />
      <Hills y={362} seed={2} height={12} />
      <LandingBooster x={282} y={380} scale={0.88} altitude={84} />
      <LandingBooster x={128} y={404} altitude={68} />
      <Bush x={300} y={444} color="#1F9A70" />
      <Palm x={368} y={446} scale={0.8} color="#17876A" />
    </SceneFrame>
  );
}
