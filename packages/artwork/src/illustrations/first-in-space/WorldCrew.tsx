import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ToyRocket } from '../../parts/scenery/vehicles';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { DottedTrail } from '../../parts/spacecraft/effects';

const CREW = [
  { angle: -14.5, color: PALETTE.orange, skinTone: 'dark', hairStyle: 'short' },
  { angle: 14.2, color: PALETTE.pink, skinTone: 'light', hairStyle: 'ponytail' },
  { angle: -8, color: PALETTE.sky, skinTone: 'brown', hairStyle: 'bun' },
  { angle: 8, color: PALETTE.green, skinTone: 'tan', hairStyle: 'spiky' },
] as const;

export function WorldCrew(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={40} />
      <Glow x={200} y={290} radius={230} color={PALETTE.pink} opacity={0.45} />
      <DottedTrail path="M20 200Q130 110 280 138" />
      <ToyRocket x={318} y={146} rotation={102} scale={0.42} />
      <EarthHorizon x={200} y={356} />
      {CREW.map(({ angle, color, ...head }) => (
        <Group key={angle} x={200} y={876} rotation={angle}>
          <Person
            {...head}
            y={-514}
            scale={1.12}
            age="adult"
            pose="wave"
            isMirrored={angle > 0}
            outfit="winter-coat"
            clothingColor={color}
            pantsColor={color}
            accessoryColor={PALETTE.white}
          />
        </Group>
      ))}
      <Astronaut x={200} y={394} scale={1.02} pose="jump" visor="clear" skinTone="brown" hairStyle="curly" />
    </SceneFrame>
  );
}
