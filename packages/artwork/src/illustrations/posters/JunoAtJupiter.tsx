import type { ReactElement } from 'react';
import { Europa } from '../../parts/bodies/Europa';
import { Io } from '../../parts/bodies/Io';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { Juno } from '../../parts/spacecraft/Juno';
import { Halo } from './parts/Halo';

export function JunoAtJupiter(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={16} tone="ember" />
      <Halo x={285} y={325} radius={205} color={PALETTE.orange} />
      <Jupiter x={285} y={325} radius={178} tilt={-22} />
      <Io x={335} y={74} radius={17} />
      <Europa x={268} y={44} radius={10} />
      <DottedTrail path="M44 440Q28 300 96 200" />
      <Juno x={122} y={168} scale={1.15} rotation={24} />
    </SceneFrame>
  );
}
