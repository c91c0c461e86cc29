import type { ReactElement } from 'react';
import { Saturn } from '../../parts/bodies/Saturn';
import { Titan } from '../../parts/bodies/Titan';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { Pioneer } from '../../parts/spacecraft/Pioneer';
import { Halo } from './parts/Halo';

export function PioneerAtSaturn(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={79} tone="teal" />
      <Halo x={236} y={186} radius={125} color={PALETTE.green} />
      <Saturn x={236} y={186} radius={104} tilt={24} ringOpening={0.26} />
      <Titan x={352} y={52} radius={12} />
      <DottedTrail path="M400 404Q260 416 160 366" />
      <Pioneer x={116} y={340} scale={1.05} rotation={-24} />
    </SceneFrame>
  );
}
