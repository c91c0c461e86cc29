import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Palm } from '../../parts/scenery/plants';
import { Hills, Sea } from '../../parts/scenery/terrain';
import { Halo } from './parts/Halo';

export function CopperMoon(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={29} tone="blue" />
      <Halo x={200} y={200} radius={132} color={PALETTE.coral} />
      <Moon x={200} y={200} radius={112} shading="none" />
      <Gradient colors={['#FF9A4D80', '#D9431FB8', '#5A0F30E0']} direction="diagonal">
        <circle cx={200} cy={200} r={112.5} />
      </Gradient>
      <Sea y={352} color="#23308F" />
      <path d="M160 362H240M174 374H226M186 386H214" stroke={PALETTE.coral} strokeWidth={3} opacity={0.7} />
      <Hills y={424} seed={6} height={22} color={PALETTE.deepShadow} />
      <Palm x={40} y={430} scale={1.5} color="#176A78" trunkColor="#3A2A7A" />
      <Person
        x={346}
        y={428}
        scale={0.8}
        pose="point"
        isMirrored
        skinTone="dark"
        hairStyle="puffs"
        expression="wonder"
        clothingColor={PALETTE.gold}
      />
    </SceneFrame>
  );
}
