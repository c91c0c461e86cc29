import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { StarCluster } from '../../parts/deep-sky/StarCluster';
import { Halo } from './parts/Halo';

export function GlobularCluster(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={13} tone="violet" />
      <Halo x={205} y={220} radius={70} color={PALETTE.violet} />
      <Glow x={205} y={220} radius={130} color={PALETTE.gold} />
      <StarCluster x={205} y={220} radius={195} seed={13} starCount={1500} maxStarRadius={1.3} />
      <Tycho x={76} y={378} scale={0.48} rotation={12} pose="think" />
    </SceneFrame>
  );
}
