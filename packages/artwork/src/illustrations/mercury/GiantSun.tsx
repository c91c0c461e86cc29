import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { BowlCrater } from '../../parts/landers/sites/BowlCrater';
import { CrateredGround, Mountains, Rock } from '../../parts/scenery/terrain';

const GROUND_COLOR = '#BDB2C4';

export function GiantSun(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={61} tone="ember" starCount={36} />
      <Sun x={150} y={214} radius={102} hasSpots hasProminences />
      <Mountains y={310} height={48} peakCount={6} seed={2} hasSnow={false} color="#85739E" />
      <CrateredGround y={298} depth={142} seed={6} craterCount={0} color={GROUND_COLOR} />
      <BowlCrater x={30} y={330} scale={0.24} color={GROUND_COLOR} />
      <BowlCrater x={236} y={318} scale={0.2} color={GROUND_COLOR} />
      <BowlCrater x={372} y={334} scale={0.26} color={GROUND_COLOR} />
      <BowlCrater x={140} y={366} scale={0.9} color={GROUND_COLOR} />
      <ellipse cx={324} cy={362} rx={38} ry={7} fill={PALETTE.shadow} opacity={0.3} />
      <Tycho x={318} y={274} scale={0.56} rotation={-8} />
      <Rock x={350} y={428} scale={1.2} color="#85739E" />
    </SceneFrame>
  );
}
