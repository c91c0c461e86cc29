import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { BowlCrater } from '../../parts/landers/sites/BowlCrater';
import { CrateredGround, Hills, Rock } from '../../parts/scenery/terrain';
import { Halo } from './parts/Halo';

export function Earthrise(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={68} tone="midnight" />
      <Halo x={215} y={190} radius={130} color={PALETTE.blue} />
      <Earth x={215} y={190} radius={104} longitude={-10} latitude={0} lightAngle={262} />
      <Hills y={322} seed={4} height={34} peakCount={3} color="#6F6FB8" />
      <CrateredGround y={326} seed={8} craterCount={9} color={PALETTE.midMetal} />
      <BowlCrater x={130} y={398} scale={0.95} />
      <Rock x={345} y={428} scale={1.3} />
      <Rock x={304} y={434} scale={0.6} />
    </SceneFrame>
  );
}
