import type { ReactElement } from 'react';
import { Charon } from '../../parts/bodies/Charon';
import { Pluto } from '../../parts/bodies/Pluto';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { NewHorizons } from '../../parts/spacecraft/NewHorizons';

export function PlutoHeart(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={626} tone="blue" />
      <Charon x={62} y={166} radius={38} />
      <Glow x={244} y={256} radius={200} color={PALETTE.sky} />
      <Pluto x={244} y={256} radius={138} />
      <path d="M0 420Q30 400 54 372" fill="none" stroke={PALETTE.gold} strokeWidth={3} strokeDasharray="1 9" />
      <NewHorizons x={90} y={340} scale={0.95} rotation={-36} />
    </SceneFrame>
  );
}
