import type { ReactElement } from 'react';
import { Charon } from '../../parts/bodies/Charon';
import { Pluto as PlutoBody } from '../../parts/bodies/Pluto';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { NewHorizons } from '../../parts/spacecraft/NewHorizons';

export function Pluto(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={15} tone="teal" />
      <Charon x={60} y={164} radius={28} />
      <PlutoBody x={256} y={234} radius={122} />
      <DottedTrail path="M0 330 330 408" />
      <Arrow from={{ x: 330, y: 408 }} to={{ x: 368, y: 417 }} color={PALETTE.gold} />
      <NewHorizons x={112} y={352} rotation={-6} />
    </SceneFrame>
  );
}
