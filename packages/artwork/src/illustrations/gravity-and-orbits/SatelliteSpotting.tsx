import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Tent } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';
import { DottedTrail } from '../../parts/spacecraft/effects';

export function SatelliteSpotting(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0A1445', '#16357F', '#2A86A8', '#FFC9A0']} />
      <Starfield seed={78} height={300} />
      <Group x={56} y={196} rotation={45}>
        <Moon radius={20} phase={0.14} />
      </Group>
      <DottedTrail path="M120 134Q210 128 286 160" color="#7CF3FF80" />
      <Glow x={296} y={164} radius={34} color={PALETTE.cream} />
      <circle cx={296} cy={164} r={5} fill={PALETTE.white} />
      <Mountains y={362} height={84} color="#3B4A9E" seed={3} />
      <Hills y={392} height={26} color="#1C5673" seed={2} />
      <Pine x={20} y={400} scale={1.3} color="#16466A" trunkColor={PALETTE.navy} />
      <Pine x={384} y={392} color="#16466A" trunkColor={PALETTE.navy} />
      <Tent x={306} y={412} scale={1.1} isLit />
      <Person
        x={90}
        y={424}
        scale={1.25}
        age="adult"
        isFromBehind
        outfit="winter-coat"
        hairStyle="beanie"
        skinTone="tan"
        clothingColor={PALETTE.violet}
      />
      <Person
        x={178}
        y={426}
        scale={1.35}
        pose="point"
        isFromBehind
        outfit="winter-coat"
        hairStyle="ponytail"
        skinTone="tan"
        clothingColor={PALETTE.coral}
      />
    </SceneFrame>
  );
}
